import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Medallion } from './Medallion';

/** A carer with an arm around an elder. */
export function WelcomeIllustration({ width = 320 }: { width?: number }): ReactElement {
  return (
    <Medallion width={width}>
      <Path d="M168 300v-92a52 52 0 0 1 104 0v92z" fill="#5EDDE0" />
      <Rect x="210" y="138" width="20" height="30" rx="10" fill="#E5A97F" />
      <Circle cx="244" cy="96" r="13" fill="#1E293B" />
      <Circle cx="220" cy="116" r="31" fill="#1E293B" />
      <Ellipse cx="218" cy="124" rx="25" ry="26" fill="#F2C09B" />
      <Path d="M191 118q6-30 34-26 20 4 20 28-22-4-30-18-8 12-24 16z" fill="#1E293B" />
      <Path
        d="M204 126q4-4 8 0M222 126q4-4 8 0M210 137q7 6 14 0"
        stroke="#7C4A2D"
        strokeWidth="2.2"
        fill="none"
        strokeLinecap="round"
      />
      <Path d="M236 196h18M245 187v18" stroke="#FFFFFF" strokeWidth="6" strokeLinecap="round" />
      <Path d="M84 300v-62a52 52 0 0 1 104 0v62z" fill="#FFF7ED" />
      <Rect x="127" y="170" width="20" height="28" rx="10" fill="#E5A97F" />
      <Circle cx="134" cy="118" r="13" fill="#E2E8F0" />
      <Circle cx="137" cy="149" r="30" fill="#E2E8F0" />
      <Ellipse cx="138" cy="157" rx="24" ry="24" fill="#F2C09B" />
      <Path d="M112 152q2-26 26-26t26 26q-18-2-26-14-8 12-26 14z" fill="#E2E8F0" />
      <G stroke="#7C4A2D" strokeWidth="2" fill="none" strokeLinecap="round">
        <Circle cx="128" cy="157" r="7" />
        <Circle cx="148" cy="157" r="7" />
        <Path d="M135 157h6M131 170q7 6 14 0" />
      </G>
      <Path d="M104 200l70 100h-30l-54-78z" fill="#FDBA74" />
      <Path
        d="M232 232q-24 30-62 22"
        stroke="#38BFC4"
        strokeWidth="22"
        fill="none"
        strokeLinecap="round"
      />
      <Circle cx="160" cy="251" r="12" fill="#F2C09B" />
    </Medallion>
  );
}
