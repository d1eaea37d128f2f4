import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, Icon, Text } from '../../components';
import { colors } from '../../theme';

export function PrivacyPromise(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Icon name="shield" size={28} color={colors.inverse} />
      <Text variant="header" role="heading" color="inverse">
        {t('privacy.promise.title')}
      </Text>
      <Text color="inverse">{t('privacy.promise.body')}</Text>
    </HeroCard>
  );
}
