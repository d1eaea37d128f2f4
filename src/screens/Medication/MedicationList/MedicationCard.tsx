import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../../api/generated';
import { Card, Icon, Pill, Row, Text } from '../../../components';
import { colors, useTheme } from '../../../theme';
import { PackThumbnail } from '../components/PackPhoto';
import { useMedicationText } from '../components/useMedicationText';

interface MedicationCardProps {
  medication: Medication;
  onPress: () => void;
}

export function MedicationCard({ medication, onPress }: MedicationCardProps): ReactElement {
  const { t } = useTranslation();
  const { describeAmount, describeSchedule, describeDates } = useMedicationText();
  const { hasSideColumn } = useTheme();
  const { status, endDate, changeStartsAt } = medication;
  const isEnded = status === 'ended';

  return (
    <Card onPress={onPress}>
      <Row>
        {hasSideColumn && <PackThumbnail fileId={medication.photoFileId} size={52} />}
        <View style={styles.text}>
          <Text weight="semibold">{medication.name}</Text>
          <Text variant="caption" color="secondary">
            {describeAmount(medication)}
          </Text>
        </View>
        <Icon name="chevron-right" color={colors.controlBorder} />
      </Row>
      <Row isWrapping gap="sm">
        {!isEnded && <Pill icon="clock" label={describeSchedule(medication)} />}
        {(status === 'upcoming' || endDate !== null) && (
          <Pill icon="calendar" tone="neutral" label={describeDates(medication)} />
        )}
        {changeStartsAt && (
          <Pill
            icon="edit-3"
            tone="warning"
            label={t('medication.schedule.changeStartsTomorrow')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
