import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Dose } from '../../../api/generated';
import { BottomSheet, KeyValueRow, Notice, Row, Stack, Text, TextField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useServerNow';
import { toThaiDate } from '../../../utils/thaiTime';
import { DoseButtons } from './DoseButtons';
import { DoseNote, DoseStatusPill } from './DoseRow';
import { PackPhoto } from './PackPhoto';
import { useMedicationText } from './useMedicationText';

const MAX_NOTE_LENGTH = 300;

interface DoseSheetProps {
  elderId: string;
  dose: Dose;
  presentCarerName?: string | null;
  onClose: () => void;
}

/** A dose's details and actions. It is open while it is mounted. */
export function DoseSheet({
  elderId,
  dose,
  presentCarerName,
  onClose,
}: DoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatDateTime } = useFormat();
  const { describeAmount, getAuthorName } = useMedicationText();
  const isEarly = useServerNow() < new Date(dose.opensAt) && !dose.canConfirm && !dose.log;
  const isPastDay = dose.status === 'missed' && toThaiDate(dose.scheduledAt) < today;
  const [note, setNote] = useState('');
  const { log } = dose;

  return (
    <BottomSheet
      isVisible
      title={dose.name}
      hasUnsavedChanges={dose.canConfirm && note.trim() !== ''}
      onClose={onClose}
      footer={
        (dose.canConfirm || dose.canUndo) && (
          <DoseButtons elderId={elderId} dose={dose} note={note} size="regular" onDone={onClose} />
        )
      }
    >
      {dose.canConfirm && dose.status === 'missed' && (
        <Notice tone="warning" message={t('medication.dose.lateWarning')} />
      )}
      <PackPhoto fileId={dose.photoFileId} />
      <Stack gap="sm">
        <Row accessible style={styles.status}>
          <Text color="secondary">{t('medication.dose.statusLabel')}</Text>
          <DoseStatusPill dose={dose} />
        </Row>
        <KeyValueRow label={t('medication.dose.time')} value={formatDateTime(dose.scheduledAt)} />
        <KeyValueRow label={t('medication.dose.amount')} value={describeAmount(dose)} />
        {log && (
          <>
            <KeyValueRow
              label={t('medication.dose.author')}
              value={log.isOwn ? t('medication.dose.you') : getAuthorName(log)}
            />
            <KeyValueRow
              label={t('medication.dose.recordedAt')}
              value={formatDateTime(log.confirmedAt)}
            />
          </>
        )}
        {log?.note ? <DoseNote note={log.note} /> : null}
      </Stack>
      {dose.notes ? <Notice tone="neutral" icon="file-text" message={dose.notes} /> : null}
      {isEarly && (
        <Notice
          icon="clock"
          message={t('medication.dose.opensAt', { time: formatDateTime(dose.opensAt) })}
        />
      )}
      {!isEarly && !log && presentCarerName ? (
        <Notice
          icon="user-check"
          message={t(
            isPastDay ? 'medication.dose.recordAfterVisit' : 'medication.dose.carerPresent',
            { name: presentCarerName },
          )}
        />
      ) : null}
      {dose.canConfirm && (
        <TextField
          label={t('medication.dose.note')}
          isOptional
          placeholder={t(
            dose.canMarkMissed
              ? 'medication.dose.missedNotePlaceholder'
              : 'medication.dose.notePlaceholder',
          )}

          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          value={note}
          onChangeText={setNote}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'space-between' },
});
