import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mood } from '../../../api/generated';
import { Text, Touchable } from '../../../components';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { listOptions } from '../../Report/listOptions';
import { MoodFace } from '../../Report/MoodFace';

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('report.form.mood')} style={styles.group}>
      {listOptions(t('report.moods', { returnObjects: true })).map(({ value: mood, label }) => (
        <Touchable
          key={mood}
          role="radio"
          aria-label={label}
          aria-checked={mood === value}
          onPress={() => onChange(mood)}
          style={[styles.option, isStacked && styles.wide, mood === value && styles.selected]}
        >
          <MoodFace mood={mood} />
          <Text
            variant="caption"
            align="center"
            weight={mood === value ? 'bold' : 'medium'}
            color={mood === value ? 'primary' : 'text'}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.button,
  },
  wide: { flexBasis: '45%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
