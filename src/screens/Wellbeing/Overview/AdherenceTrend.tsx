import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { WeeklyAdherence } from '../../../api/generated';
import { Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../theme';
import { TrendCard } from './TrendCard';

const MIN_WIDTH_FOR_UNIT = 360;
const BAR = { width: 26, height: 84, rx: 8 };

function WeekBar({ week: { weekStart, percent } }: { week: WeeklyAdherence }): ReactElement {
  const { formatDate } = useFormat();
  const [day, month] = formatDate(weekStart).split(' ');
  const filledHeight = (BAR.height * (percent ?? 0)) / 100;
  // Adjacent labels would touch on a narrow screen. The card's heading shows the unit.
  const unit = useWindowDimensions().width < MIN_WIDTH_FOR_UNIT ? '' : '%';

  return (
    <View style={styles.column}>
      <Text variant="micro" weight="semibold" maxScale={1}>
        {percent === null ? '–' : `${percent}${unit}`}
      </Text>
      <Svg width={BAR.width} height={BAR.height}>
        <Rect {...BAR} fill={colors.muted} />
        <Rect {...BAR} y={BAR.height - filledHeight} height={filledHeight} fill={colors.accent} />
      </Svg>
      <Text variant="micro" weight="regular" color="secondary" align="center" maxScale={1}>
        {`${day}\n${month}`}
      </Text>
    </View>
  );
}

export function AdherenceTrend({ weeks }: { weeks: WeeklyAdherence[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const rows = weeks
    .map(({ weekStart, percent }, index) => ({
      percent,
      label:
        index === weeks.length - 1
          ? t('report.wellbeing.thisWeek')
          : t('report.wellbeing.weekOf', { date: formatDate(weekStart) }),
      value: percent === null ? t('report.wellbeing.noDoses') : `${percent}%`,
    }))
    .reverse();
  const latest = rows.find(row => row.percent !== null);
  if (!latest) {
    return null;
  }
  const title = t('report.wellbeing.adherence');

  return (
    <TrendCard
      icon="pill"
      tone="success"
      title={title}
      latestLabel={latest.label}
      latestValue={latest.value}
      rows={rows}
    >
      <View
        accessible
        role="img"
        aria-label={t('report.wellbeing.chart', { title })}
        style={styles.chart}
      >
        {weeks.map(week => (
          <WeekBar key={week.weekStart} week={week} />
        ))}
      </View>
    </TrendCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
});
