import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text } from '../../../components';
import { spacing, useTheme } from '../../../theme';

const SHORTCUTS = [
  { screen: 'ElderProfile', label: 'profile', icon: 'user', tone: 'primary' },
  { screen: 'Wellbeing', label: 'wellbeing', icon: 'activity', tone: 'teal' },
  { screen: 'EmergencyCard', label: 'emergency', icon: 'phone-call', tone: 'danger' },
] as const;

export function Shortcuts({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTheme();

  return (
    <Row gap="sm" style={[styles.shortcuts, isStacked && styles.stacked]}>
      {SHORTCUTS.map(({ screen, label, icon, tone }) => (
        <Card
          key={screen}
          onPress={() => navigation.navigate(screen, { elderId })}
          style={[styles.shortcut, isStacked ? styles.wideShortcut : styles.narrowShortcut]}
        >
          <IconTile icon={icon} tone={tone} size={36} />
          <Text variant="caption" weight="semibold" style={styles.label}>
            {t(`home.shortcuts.${label}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcuts: { alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  shortcut: { alignItems: 'center', padding: spacing.sm },
  narrowShortcut: { flex: 1, gap: 2, paddingHorizontal: 0, paddingBottom: spacing.xs },
  wideShortcut: { flexDirection: 'row' },
  label: { flexShrink: 1 },
});
