import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffBooking } from '../../../api/generated';
import { IconTile, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import { DetailSection } from '../components';
import { listHistoryEvents } from './historyEvents';

export function BookingHistory({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const events = listHistoryEvents(booking, t, formatDateTime);

  return (
    <DetailSection title={t('staff.bookings.history')}>
      <View role="list">
        {events.map(({ at, icon, title, detail }, index) => (
          <View key={index} role="listitem" style={styles.event}>
            <View style={styles.marker}>
              <IconTile icon={icon} tone={index === 0 ? 'solid' : 'primary'} size={28} />
              {index < events.length - 1 && <View style={styles.connector} />}
            </View>
            <View style={styles.text}>
              <Text weight="medium">{title}</Text>
              {detail ? (
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              ) : null}
            </View>
            <Text variant="caption" color="secondary">
              {formatDateTime(at)}
            </Text>
          </View>
        ))}
      </View>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { flex: 1, paddingBottom: spacing.md },
});
