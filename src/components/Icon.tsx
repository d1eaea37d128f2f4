import { Feather } from '@react-native-vector-icons/feather/static';
import type { FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

/** The icons that Feather lacks, on its 24-point grid. */
const CUSTOM_PATHS = {
  pill: 'M4 13l9-9a4.95 4.95 0 0 1 7 7l-9 9a4.95 4.95 0 0 1-7-7zM8.5 8.5l7 7',
  dot: 'M9.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M11 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
};

export type IconName = FeatherIconName | keyof typeof CUSTOM_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.primary }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      {name === 'pill' || name === 'dot' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={CUSTOM_PATHS[name]}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={color} />
      )}
    </View>
  );
}
