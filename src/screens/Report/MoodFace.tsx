import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Mood } from '../../api/generated';
import { tones, type Tone } from '../../theme';

const OPEN_EYES = 'M17 19v2M31 19v2';

/** The paths are in a 48 by 48 box. */
const FACES: Record<Mood, { tone: Tone; path: string }> = {
  cheerful: { tone: 'success', path: 'M14 21q3-5 6 0M28 21q3-5 6 0M15 28q9 12 18 0z' },
  calm: { tone: 'teal', path: `${OPEN_EYES}M17 30q7 6 14 0` },
  tired: { tone: 'neutral', path: 'M14 21q3 3 6 0M28 21q3 3 6 0M20 32h8' },
  low: { tone: 'primary', path: `${OPEN_EYES}M17 34q7-6 14 0` },
  anxious: {
    tone: 'orange',
    path: 'M13 17l6-3M35 17l-6-3M17 21v2M31 21v2M16 33q2-3 4 0t4 0t4 0t4 0',
  },
  confused: { tone: 'violet', path: 'M28 14q3-3 6 0M17 20v2M31 20v2M18 34l12-4' },
};

export function MoodFace({ mood, size = 44 }: { mood: Mood; size?: number }): ReactElement {
  const { tone, path } = FACES[mood];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={tones[tone].background} />
      <Path
        d={path}
        fill="none"
        stroke={tones[tone].foreground}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
