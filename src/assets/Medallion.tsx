import { useId } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

interface MedallionProps {
  width: number;
  /** Drawn on a 350 by 300 canvas and clipped to the disc. */
  children: ReactNode;
}

/** The frame of every illustration: a blue disc, a teal circle behind it and a heart badge. */
export function Medallion({ width, children }: MedallionProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 300) / 350} viewBox="0 0 350 300">
        <Defs>
          <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor="#3B82F6" />
            <Stop offset={1} stopColor="#0D4C92" />
          </LinearGradient>
          <ClipPath id={`${id}clip`}>
            <Circle cx={175} cy={155} r={138} />
          </ClipPath>
        </Defs>
        <Circle cx={285} cy={70} r={56} fill="#5EDDE0" opacity={0.55} />
        <Circle cx={175} cy={155} r={138} fill={`url(#${id}fill)`} />
        <G clipPath={`url(#${id}clip)`}>
          <Path d="M70 300V150l105-84 105 84v150z" fill="#FFFFFF" opacity={0.14} />
          {children}
        </G>
        <Circle cx={52} cy={72} r={26} fill="#FFFFFF" />
        <Path d="M52 83l-9.5-9.5a6.5 6.5 0 0 1 9.5-9 6.5 6.5 0 0 1 9.5 9z" fill="#E11D48" />
      </Svg>
    </View>
  );
}
