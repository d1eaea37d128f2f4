import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingCarer } from '../../../api/generated';
import { Avatar, CallButton, Card, Text, Touchable } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { CarerProfileSheet } from '../CarerProfileSheet';
import { CarerRating } from '../CarerRating';

export function CarerCard({ carer }: { carer: BookingCarer }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isElder } = useTheme();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const isSideBySide = !isNarrow && !isElder;

  return (
    <Card style={isSideBySide && styles.row}>
      <Touchable
        accessibilityHint={t('booking.detail.viewCarer')}
        onPress={() => setIsProfileOpen(true)}
        style={[styles.row, isSideBySide && styles.fill]}
      >
        <Avatar name={carer.name} photoFileId={carer.photoFileId} />
        <View style={styles.fill}>
          <Text weight="semibold">{carer.name}</Text>
          <View style={styles.details}>
            <Text variant="caption" color="secondary">
              {t(`codes.carerKind.${carer.kind}`)}
            </Text>
            <CarerRating carer={carer} hasCount={false} />
          </View>
        </View>
      </Touchable>
      {carer.phone ? <CallButton name={carer.name} phone={carer.phone} variant="labelled" /> : null}
      {isProfileOpen && (
        <CarerProfileSheet carerId={carer.id} onClose={() => setIsProfileOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
