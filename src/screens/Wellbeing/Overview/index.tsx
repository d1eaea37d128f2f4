import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWellbeingQuery, type Wellbeing } from '../../../api/generated';
import {
  EmptyState,
  Notice,
  QueryView,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { ElderGate } from '../../Family/ElderGate';
import { MEASURES } from '../../Report/measures';
import { AdherenceTrend } from './AdherenceTrend';
import { BookCareButton } from './BookCareButton';
import { MeasureTrend } from './MeasureTrend';
import { ReportList } from './ReportList';

const SECTIONS = ['trends', 'reports'] as const;

function hasNoTrends({ measurements, weeks }: Wellbeing): boolean {
  return measurements.length === 0 && weeks.every(week => week.percent === null);
}

function ElderWellbeing({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetWellbeingQuery({ elderId });
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('trends');

  return (
    <Screen
      title={t('report.wellbeing.title')}
      subtitle={query.currentData?.elderName}
      query={query}
      isScrollable={section === 'trends'}
      header={
        <SegmentedControl
          label={t('report.wellbeing.view')}
          options={SECTIONS.map(value => ({ value, label: t(`report.wellbeing.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'reports' ? (
        <ReportList elderId={elderId} />
      ) : (
        <QueryView
          query={query}
          skeleton={<Skeleton heroHeight={240} cardCount={2} />}
          isEmpty={hasNoTrends}
          empty={
            <EmptyState
              illustration="document"
              title={t('report.wellbeing.noTrendsTitle')}
              message={t('report.wellbeing.noTrendsMessage')}
            >
              <BookCareButton elderId={elderId} />
            </EmptyState>
          }
        >
          {({ measurements, weeks }) => (
            <>
              <AdherenceTrend weeks={weeks} />
              {MEASURES.map(measure => (
                <MeasureTrend key={measure.name} measure={measure} measurements={measurements} />
              ))}
              <Notice tone="neutral" message={t('report.wellbeing.disclaimer')} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

export function WellbeingScreen({ route }: ScreenProps<'Wellbeing'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ElderGate title={t('report.wellbeing.title')} elderId={route.params?.elderId}>
      {elderId => <ElderWellbeing elderId={elderId} />}
    </ElderGate>
  );
}
