import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { tones } from '../../../theme';
import { listValues, type Measure } from '../../Report/measures';
import { useReportText } from '../../Report/useReportText';
import { LineChart } from './LineChart';
import { TrendCard } from './TrendCard';

interface MeasureTrendProps {
  measure: Measure;
  measurements: Measurement[];
}

export function MeasureTrend({ measure, measurements }: MeasureTrendProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { formatMeasure } = useReportText();
  const taken = measurements.filter(({ readings }) => listValues(measure, readings).length > 0);
  const rows = taken
    .map(({ at, readings }) => ({
      label: formatRelativeDay(at),
      value: formatMeasure(measure, readings),
    }))
    .reverse();
  const [latest] = rows;
  if (!latest) {
    return null;
  }
  const title = t(`report.measures.${measure.name}`);

  return (
    <TrendCard
      icon={measure.icon}
      tone={measure.tone}
      title={title}
      latestLabel={latest.label}
      latestValue={latest.value}
      rows={rows}
    >
      {taken.length > 1 && (
        <LineChart
          label={t('report.wellbeing.chart', { title })}
          color={tones[measure.tone].foreground}
          points={taken.map(({ at, readings }) => ({ at, values: listValues(measure, readings) }))}
        />
      )}
    </TrendCard>
  );
}
