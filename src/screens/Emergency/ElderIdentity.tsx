import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EmergencyCard } from '../../api/generated';
import { Avatar, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { calculateAge } from '../../utils/thaiTime';

interface ElderIdentityProps {
  card: EmergencyCard;
  trailing?: ReactNode;
}

export function ElderIdentity({ card, trailing }: ElderIdentityProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { isNarrow, isStacked } = useTheme();
  const hasAvatar = trailing ? !isNarrow : !isStacked;
  const age = calculateAge(card.birthDate, today);

  return (
    <Row>
      {hasAvatar && <Avatar name={card.name} size={56} tone="primary" />}
      <View style={styles.text}>
        <Text variant="section" role="heading">
          {card.name}
        </Text>
        <Text variant="caption" color="secondary">
          {joinDetails(t('family.profile.age', { age }), t(`codes.sex.${card.sex}`))}
        </Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
