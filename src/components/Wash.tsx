import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../theme';

const GLOWS = [
  { cx: 0, cy: 0, r: 380, color: colors.washTeal, opacity: 1 },
  { cx: 390, cy: 0, r: 300, color: colors.washBlue, opacity: 1 },
  { cx: 0, cy: 844, r: 380, color: colors.washBlue, opacity: 0.5 },
];

/** The teal and blue background of the home and sign-in screens. */
export function Wash(): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ color, opacity, ...circle }, index) => (
            <RadialGradient
              key={index}
              id={`${idPrefix}${index}`}
              gradientUnits="userSpaceOnUse"
              {...circle}
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map((_, index) => (
          <Rect key={index} width={390} height={844} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}
