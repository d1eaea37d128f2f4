import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '../../../api/createId';
import { useReportIncidentMutation, type IncidentKind } from '../../../api/generated';
import {
  BottomSheet,
  Button,
  ChipGroup,
  ErrorNotice,
  Stack,
  Text,
  TextField,
  useToast,
} from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { AmbulanceButton } from '../../Emergency/AmbulanceButton';
import { MAX_REPORT_CHARACTERS } from '../limits';

interface IncidentSheetProps {
  bookingId: string;
  onClose: () => void;
}

export function IncidentSheet({ bookingId, onClose }: IncidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [reportIncident, { isLoading, error }] = useReportIncidentMutation();
  const kindOptions = useCodeOptions('incidentKind');
  const [id] = useState(createId);
  const [kind, setKind] = useState<IncidentKind>();
  const [note, setNote] = useState('');

  async function submitIncident(): Promise<void> {
    const result = kind && (await reportIncident({ bookingId, newIncident: { id, kind, note } }));
    if (result && !result.error) {
      showSuccess(t('emergency.incident.sent'));
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('emergency.incident.action')}
      hasUnsavedChanges={kind !== undefined || note.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('emergency.incident.send')}
            icon="bell"
            requiresConnection
            disabledReason={kind ? undefined : t('emergency.incident.kindRequired')}
            isLoading={isLoading}
            onPress={submitIncident}
          />
        </>
      }
    >
      <Stack gap="sm">
        <Text color="secondary">{t('emergency.incident.callFirst')}</Text>
        <AmbulanceButton isEmergencyScreen />
      </Stack>
      <ChipGroup
        label={t('emergency.incident.kind')}
        options={kindOptions}
        value={kind}
        onChange={setKind}
      />
      <TextField
        label={t('emergency.incident.note')}
        isOptional
        multiline
        maxCharacterCount={MAX_REPORT_CHARACTERS}
        value={note}
        onChangeText={setNote}
      />
    </BottomSheet>
  );
}
