import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnection } from '../hooks/useConnection';
import { Text } from './Text';

/** Says once why a group of controls is disabled offline. A lone `Button` has `requiresConnection`. */
export function OfflineHint(): ReactElement | null {
  const { t } = useTranslation();
  return useConnection().isOnline ? null : (
    <Text variant="caption" color="secondary" align="center">
      {t('common.needsConnection')}
    </Text>
  );
}
