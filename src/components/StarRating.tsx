import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarInputProps {
  /** The accessible name of the group. */
  label: string;
  value: number;
  onChange: (stars: number) => void;
}

interface AverageRatingProps {
  rating: number;
  reviewCount?: number;
}

function Star({ size, isFilled }: { size: number; isFilled: boolean }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 2l3.09 6.26L22 9.27l-5 4.87 1.18 6.88L12 17.77l-6.18 3.25L7 14.14 2 9.27l6.91-1.01z"
        fill={isFilled ? colors.star : 'none'}
        stroke={isFilled ? colors.star : colors.controlBorder}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The stars of one review. */
export function StarRating({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count: stars })}
      style={styles.stars}
    >
      {STAR_VALUES.map(value => (
        <Star key={value} size={16} isFilled={value <= stars} />
      ))}
    </View>
  );
}

/** One star, the average and the number of reviews. */
export function AverageRating({ rating, reviewCount }: AverageRatingProps): ReactElement {
  return (
    <View style={styles.average}>
      <Star size={16} isFilled />
      <Text weight="semibold">{rating.toFixed(1)}</Text>
      {reviewCount !== undefined && (
        <Text variant="caption" color="secondary">{`(${reviewCount})`}</Text>
      )}
    </View>
  );
}

export function StarInput({ label, value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const { touchTarget } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.input}>
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={t('common.stars', { count: stars })}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={[styles.inputStar, { height: touchTarget }]}
        >
          <Star size={40} isFilled={stars <= value} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
  average: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flexDirection: 'row', alignSelf: 'stretch', justifyContent: 'center' },
  inputStar: { flex: 1, maxWidth: 56, alignItems: 'center', justifyContent: 'center' },
});
