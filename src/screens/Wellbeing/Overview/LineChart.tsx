import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import { calculateFraction, calculateTicks } from './chartScale';

const TICK_HEIGHT = 34;
const MARGIN_PERCENT = 4;

interface ChartPoint {
  at: string;
  /** One value for each line. */
  values: number[];
}

interface LineChartProps {
  /** The accessible name. */
  label: string;
  /** Oldest first. */
  points: ChartPoint[];
  color: string;
}

/** The first line is solid and a second one dashed, so that colour alone separates nothing. */
export function LineChart({ label, points, color }: LineChartProps): ReactElement {
  const { formatShortDate } = useFormat();
  const ticks = calculateTicks(points.flatMap(point => point.values));
  const times = points.map(point => Date.parse(point.at));
  const [firstTime, lastTime] = [Math.min(...times), Math.max(...times)];
  const height = ticks.length * TICK_HEIGHT;

  const getX = ({ at }: ChartPoint): string => {
    const fraction = calculateFraction(Date.parse(at), firstTime, lastTime);
    return `${MARGIN_PERCENT + fraction * (100 - 2 * MARGIN_PERCENT)}%`;
  };
  const getY = (value: number): number =>
    TICK_HEIGHT / 2 +
    calculateFraction(value, Math.max(...ticks), Math.min(...ticks)) * (height - TICK_HEIGHT);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View>
        {ticks.map(tick => (
          <View key={tick} style={styles.tick}>
            <Text variant="caption" color="secondary" align="right" maxScale={1.1}>
              {tick}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={height}>
          {ticks.map(tick => (
            <Line
              key={tick}
              x1="0%"
              x2="100%"
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.divider}
            />
          ))}
          {points.map((point, index) =>
            point.values.map((value, lineIndex) => {
              const nextPoint = points[index + 1] ?? point;
              return (
                <Fragment key={`${index}-${lineIndex}`}>
                  <Line
                    x1={getX(point)}
                    y1={getY(value)}
                    x2={getX(nextPoint)}
                    y2={getY(nextPoint.values[lineIndex] ?? value)}
                    stroke={color}
                    strokeWidth={2}
                    strokeDasharray={lineIndex === 0 ? undefined : '4 4'}
                  />
                  <Circle
                    cx={getX(point)}
                    cy={getY(value)}
                    r={nextPoint === point ? 5 : 3.5}
                    fill={nextPoint === point ? color : colors.card}
                    stroke={color}
                    strokeWidth={2}
                  />
                </Fragment>
              );
            }),
          )}
        </Svg>
        <Row style={styles.dates}>
          {[firstTime, lastTime].map((time, index) => (
            <Text key={index} variant="caption" color="secondary" maxScale={1.1}>
              {formatShortDate(time)}
            </Text>
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  tick: { height: TICK_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1 },
  dates: { justifyContent: 'space-between' },
});
