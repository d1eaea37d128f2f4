import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dose, DoseLog } from '../../../api/generated';
import { ListRow, Pill, Text } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { joinDetails } from '../../../utils/text';
import { isDoseDue, STATUS_STYLES } from './doses';
import { PackThumbnail } from './PackPhoto';
import { useMedicationText } from './useMedicationText';

interface DoseRowProps {
  dose: Dose;
  /** The date of the list. A dose of another date also shows its day. */
  listDate?: string;
}

export function DoseStatusPill({ dose }: { dose: Dose }): ReactElement {
  const { t } = useTranslation();
  return isDoseDue(dose, useServerNow()) ? (
    <Pill label={t('medication.status.due')} tone="solid" />
  ) : (
    <Pill label={t(`medication.status.${dose.status}`)} tone={STATUS_STYLES[dose.status].tone} />
  );
}

export function DoseNote({ note }: { note: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Text variant="caption">{`“${note}”`}</Text>
    </View>
  );
}

export const DoseRow = memo(function DoseRow({ dose, listDate }: DoseRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeAmount, describeDoseTime, getAuthorName } = useMedicationText();
  const { log, status } = dose;
  const { isNarrow, isStacked, hasSideColumn } = useTheme();
  // A stacked row moves the pill down by itself.
  const isPillBelow = isNarrow && !isStacked;

  function describeLog(doseLog: DoseLog): string {
    const key = status === 'missed' ? 'recordedBy' : 'confirmedBy';
    return doseLog.isOwn
      ? t(`medication.dose.${key}You`)
      : t(`medication.dose.${key}`, { name: getShortName(getAuthorName(doseLog), []) });
  }

  return (
    <View>
      <ListRow
        {...STATUS_STYLES[status]}
        leading={
          status === 'pending' && hasSideColumn ? (
            <PackThumbnail fileId={dose.photoFileId} />
          ) : undefined
        }
        title={dose.name}
        subtitle={joinDetails(
          describeDoseTime(dose, listDate),
          log ? describeLog(log) : describeAmount(dose),
        )}
        trailing={!isPillBelow && <DoseStatusPill dose={dose} />}
      />
      {isPillBelow && (
        <View style={[styles.detail, styles.indented, styles.pill]}>
          <DoseStatusPill dose={dose} />
        </View>
      )}
      {log?.note ? (
        <View style={[styles.detail, hasSideColumn && styles.indented]}>
          <DoseNote note={log.note} />
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
  pill: { marginTop: -spacing.sm },
  detail: { marginBottom: spacing.md },
  indented: { marginLeft: 44 + spacing.md },
});
