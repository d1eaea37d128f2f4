import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Medallion } from './Medallion';

const CREAM = '#FFF7ED';
const TEAL = '#5EDDE0';
const ORANGE = '#FDBA74';
const NAVY = '#0D4C92';
const GREY = '#CBD5E1';
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const DRAWINGS = {
  calendar: (
    <>
      <Rect x={105} y={100} width={140} height={130} rx={20} fill={CREAM} />
      <Path d="M105 140v-20a20 20 0 0 1 20-20h100a20 20 0 0 1 20 20v20z" fill={TEAL} />
      <Path d="M140 88v24M210 88v24" stroke={ORANGE} strokeWidth={12} {...LINE} />
      <Path
        d="M135 168h.1M175 168h.1M215 168h.1M135 202h.1M175 202h.1"
        stroke={GREY}
        strokeWidth={18}
        {...LINE}
      />
      <Circle cx={226} cy={212} r={30} fill={ORANGE} />
      <Path d="M226 199v26M213 212h26" stroke={NAVY} strokeWidth={7} {...LINE} />
    </>
  ),
  medicine: (
    <>
      <Rect x={112} y={112} width={96} height={122} rx={20} fill={CREAM} />
      <Rect x={120} y={84} width={80} height={32} rx={10} fill={ORANGE} />
      <Rect x={112} y={146} width={96} height={58} fill={TEAL} />
      <Path d="M160 161v28M146 175h28" stroke="#FFFFFF" strokeWidth={9} {...LINE} />
      <Path d="M208 222l40-40" stroke="#FFFFFF" strokeWidth={36} {...LINE} />
      <Path d="M215 189l20-20a18 18 0 0 1 26 26l-20 20z" fill={ORANGE} />
    </>
  ),
  bell: (
    <>
      <Circle cx={175} cy={216} r={20} fill={ORANGE} />
      <Circle cx={175} cy={90} r={11} fill={CREAM} />
      <Path d="M125 146a50 50 0 0 1 100 0c0 30 6 40 16 52H109c10-12 16-22 16-52z" fill={CREAM} />
      <Rect x={102} y={192} width={146} height={20} rx={10} fill={TEAL} />
      <Path
        d="M151 150q6-6 12 0M187 150q6-6 12 0M165 167q10 9 20 0"
        stroke={NAVY}
        strokeWidth={4}
        {...LINE}
      />
    </>
  ),
  search: (
    <>
      <Path d="M208 192l40 40" stroke={ORANGE} strokeWidth={24} {...LINE} />
      <Circle cx={165} cy={149} r={58} fill={CREAM} stroke={TEAL} strokeWidth={14} />
      <Circle cx={165} cy={134} r={17} fill="#F2C09B" />
      <Path d="M136 182a29 26 0 0 1 58 0z" fill="#38BFC4" />
    </>
  ),
  document: (
    <>
      <Rect x={116} y={88} width={118} height={148} rx={18} fill={CREAM} />
      <Rect x={148} y={76} width={54} height={26} rx={10} fill={ORANGE} />
      <Path d="M140 132h70M140 160h70M140 188h36" stroke={GREY} strokeWidth={10} {...LINE} />
      <Circle cx={226} cy={212} r={30} fill={TEAL} />
      <Path d="M213 213l9 9 17-19" stroke={NAVY} strokeWidth={7} {...LINE} />
    </>
  ),
  chat: (
    <>
      <Path
        d="M186 160h50a24 24 0 0 1 24 24v48h-74a24 24 0 0 1-24-24v-24a24 24 0 0 1 24-24z"
        fill={TEAL}
      />
      <Path
        d="M126 96h76a28 28 0 0 1 28 28v34a28 28 0 0 1-28 28H98v-62a28 28 0 0 1 28-28z"
        fill={CREAM}
      />
      <Path d="M134 141h.1M164 141h.1M194 141h.1" stroke={NAVY} strokeWidth={14} {...LINE} />
    </>
  ),
  done: (
    <>
      <Circle cx={175} cy={160} r={72} fill={CREAM} />
      <Circle cx={175} cy={160} r={54} fill={TEAL} />
      <Path d="M150 162l17 17 34-38" stroke={NAVY} strokeWidth={12} {...LINE} />
    </>
  ),
  offline: (
    <>
      <Circle cx={222} cy={122} r={32} fill={ORANGE} />
      <Path d="M126 212a38 38 0 0 1-6-75 52 52 0 0 1 100 5 35 35 0 0 1 6 70z" fill={CREAM} />
      <Path
        d="M146 162q6 6 12 0M186 162q6 6 12 0M164 186h16"
        stroke={NAVY}
        strokeWidth={4}
        {...LINE}
      />
    </>
  ),
};

export type SpotName = keyof typeof DRAWINGS;

interface SpotIllustrationProps {
  name: SpotName;
  width?: number;
}

export function SpotIllustration({ name, width = 190 }: SpotIllustrationProps): ReactElement {
  return <Medallion width={width}>{DRAWINGS[name]}</Medallion>;
}
