import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HealthProfile } from '../../api/generated';
import { Grid, KeyValue, Notice, Stack, Text } from '../../components';
import { describeHealth } from './describeHealth';

interface HealthSummaryProps {
  health: HealthProfile | null;
}

/** A health profile with drug allergies first. It has no background, so put it in a `Card`. */
export function HealthSummary({ health }: HealthSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (!health) {
    return <Text color="secondary">{t('family.health.missing')}</Text>;
  }
  const text = describeHealth(health, t);
  const hasAllergies = health.drugAllergies.length > 0;

  return (
    <Stack>
      {hasAllergies && (
        <Notice
          tone="danger"
          title={t('family.health.allergicTo', { names: text.drugAllergies })}
        />
      )}
      <KeyValue label={t('family.fields.conditions')} value={text.conditions} />
      <Grid>
        {!hasAllergies && (
          <KeyValue label={t('family.fields.drugAllergies')} value={text.drugAllergies} />
        )}
        <KeyValue label={t('family.fields.bloodGroup')} value={text.bloodGroup} />
      </Grid>
      <KeyValue label={t('family.fields.selfCareLevel')} value={text.selfCareLevel} />
      <KeyValue label={t('family.fields.devices')} value={text.devices} />
    </Stack>
  );
}
