import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Readings } from '../../api/generated';
import { Grid, Icon, Row, Stack, Text } from '../../components';
import { radii, spacing, tones, useTheme } from '../../theme';
import { formatValues, listTakenMeasures } from './measures';

/** A tile's colour identifies its measure and says nothing about the value. */
export function ReadingTiles({ readings }: { readings: Readings }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const Layout = isNarrow ? Stack : Grid;
  return (
    <Layout>
      {listTakenMeasures(readings).map(measure => {
        const { foreground, background } = tones[measure.tone];
        const textStyle = { color: foreground };
        return (
          <View
            accessible
            key={measure.name}
            style={[styles.tile, { backgroundColor: background }]}
          >
            <Row gap="xs">
              <Icon name={measure.icon} size={16} color={foreground} />
              <Text variant="caption" weight="medium" style={[styles.label, textStyle]}>
                {t(`report.measures.${measure.name}`)}
              </Text>
            </Row>
            <Row gap="xs" isWrapping style={styles.value}>
              <Text variant="header" style={textStyle}>
                {formatValues(measure, readings)}
              </Text>
              <Text variant="caption" style={textStyle}>
                {t(`report.units.${measure.name}`)}
              </Text>
            </Row>
          </View>
        );
      })}
    </Layout>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.field },
  label: { flexShrink: 1 },
  value: { alignItems: 'baseline', rowGap: 0 },
});
