import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, KeyValueRow, Row, Text, type IconName } from '../../../components';
import { spacing, useTheme, type Tone } from '../../../theme';

interface TrendCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  latestLabel: string;
  latestValue: string;
  /** The chart's data as text, newest first. */
  rows: { label: string; value: string }[];
  children: ReactNode;
}

export function TrendCard(props: TrendCardProps): ReactElement {
  const { icon, tone, title, latestLabel, latestValue, rows, children } = props;
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = t(isExpanded ? 'report.wellbeing.hideValues' : 'report.wellbeing.showValues');

  return (
    <Card>
      <Row>
        {!isStacked && <IconTile icon={icon} tone={tone} size={52} />}
        <View style={styles.heading}>
          <Text weight="semibold" role="heading">
            {title}
          </Text>
          <Row gap="sm" isWrapping style={styles.latest}>
            <Text variant="header">{latestValue}</Text>
            <Text variant="caption" color="secondary">
              {latestLabel}
            </Text>
          </Row>
        </View>
      </Row>
      {children}
      {isExpanded && rows.map((row, index) => <KeyValueRow key={index} {...row} />)}
      {rows.length > 1 && (
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  latest: { alignItems: 'baseline', rowGap: 0 },
  toggle: { marginVertical: -spacing.sm },
});
