import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoctorSummary } from '../../../api/generated';
import { Avatar, Card, KeyValue, ListGroup, ListRow, Notice, Row, Text } from '../../../components';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { useSummaryText } from './useSummaryText';

const BAR_HEIGHT = 10;

function AdherenceBar({ percent }: { percent: number }): ReactElement {
  return (
    <Row>
      <Text variant="title" color="primary">{`${percent}%`}</Text>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Row>
  );
}

export function SummaryContent({ summary }: { summary: DoctorSummary }): ReactElement {
  const { t } = useTranslation();
  const text = useSummaryText()(summary);
  const { isStacked } = useTheme();
  const { elderName, health, adherence } = summary;

  return (
    <>
      <Card>
        <Row>
          {!isStacked && <Avatar name={elderName} size={56} tone="primary" />}
          <View style={styles.fill}>
            <Text variant="section" role="heading">
              {elderName}
            </Text>
            <Text variant="caption" color="secondary">
              {text.personDetails}
            </Text>
          </View>
        </Row>
        {health?.drugAllergies.length ? (
          <Notice tone="danger" title={text.allergies} />
        ) : (
          <Notice tone={health ? 'neutral' : 'warning'} message={text.allergies} />
        )}
        {text.conditions ? (
          <KeyValue label={t('medication.summary.conditions')} value={text.conditions} />
        ) : null}
      </Card>
      <ListGroup title={t('medication.summary.medicines')}>
        {text.medications.length === 0 && (
          <ListRow icon="pill" tone="neutral" title={t('medication.summary.noMedicines')} />
        )}
        {text.medications.map(({ id, name, instructions, details }) => (
          <View key={id} accessible style={styles.medication}>
            <Text variant="section" color="primary">
              {name}
            </Text>
            <Text>{instructions.join('\n')}</Text>
            <Text variant="caption" color="secondary">
              {details.join('\n')}
            </Text>
          </View>
        ))}
      </ListGroup>
      <Card title={text.adherenceTitle} style={styles.adherence}>
        {adherence.percent !== null && <AdherenceBar percent={adherence.percent} />}
        <Text color="secondary">{text.adherence}</Text>
      </Card>
      <Text variant="caption" color="secondary">
        {t('medication.summary.source')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  medication: { paddingVertical: spacing.md },
  adherence: { gap: spacing.xs },
  track: { flex: 1, borderRadius: radii.round, backgroundColor: colors.divider },
  bar: { height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.primary },
});
