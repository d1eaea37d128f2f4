import sharp from 'sharp';
import type { CarerKind } from '../../src/codes/carer.codes.js';

const PORTRAIT_SIDE = 320;
const BACKGROUNDS = ['#DBEAFE', '#CCFBF1', '#FFEDD5', '#EDE9FE', '#FCE7F3', '#FEF3C7', '#DCFCE7'];
const HAIR_COLORS = ['#1E293B', '#3B2A20', '#111827', '#5B3A29'];
const SKINS = [
  { face: '#F2C09B', neck: '#E5A97F' },
  { face: '#E3A97E', neck: '#D19468' },
  { face: '#F8D3B6', neck: '#EDBB97' },
  { face: '#CF9468', neck: '#BA7F54' },
  { face: '#EDB68E', neck: '#DDA076' },
];
const UNIFORM_COLORS: Record<CarerKind, string[]> = {
  carer: ['#38BFC4', '#FB923C', '#A78BFA', '#F472B6', '#34B38A'],
  nursing_assistant: ['#3B82F6', '#0EA5E9', '#6366F1'],
  nurse: ['#FFFFFF'],
};

const SIDE_FRINGE = '<path d="M60 92q0-52 44-50 38 2 36 52-32-6-46-28-10 18-34 26z"/>';
const CENTER_FRINGE = '<path d="M60 94q-2-52 40-52t40 52q-28-6-40-30-12 24-40 30z"/>';

/** `back` is drawn behind the head and `front` over the forehead. */
const HAIR_STYLES = {
  bun: {
    back: '<circle cx="100" cy="34" r="17"/><circle cx="100" cy="84" r="44"/>',
    front: CENTER_FRINGE,
  },
  sideBun: {
    back: '<circle cx="139" cy="54" r="17"/><circle cx="100" cy="84" r="44"/>',
    front: SIDE_FRINGE,
  },
  bob: {
    back: '<path d="M54 86a46 46 0 0 1 92 0v34q0 14-14 14H68q-14 0-14-14z"/>',
    front: '<path d="M60 84q0-42 40-42t40 42q-18-10-40-10t-40 10z"/>',
  },
  long: { back: '<path d="M55 86a45 45 0 0 1 90 0l6 78H49z"/>', front: SIDE_FRINGE },
  ponytail: {
    back: '<path d="M128 58q34 2 30 48-2 26-16 38-2-30-16-48z"/><circle cx="100" cy="83" r="43"/>',
    front: CENTER_FRINGE,
  },
  short: { back: '', front: '<path d="M62 92q-8-48 38-48t38 48q-6-8-8-22-30 6-60 0-2 14-8 22z"/>' },
  parted: {
    back: '',
    front: '<path d="M62 92q-10-38 16-44 34-16 54 6 12 10 6 38-6-10-8-22-24 8-48-4-14 6-20 26z"/>',
  },
};

export type HairStyle = keyof typeof HAIR_STYLES;

interface PortraitOptions {
  /** Selects the colours and accessories, so that neighbouring portraits differ. */
  variantIndex: number;
  kind: CarerKind;
  hairStyle: HairStyle;
}

function selectVariant<Item>(items: Item[], variantIndex: number): Item {
  return items[variantIndex % items.length] as Item;
}

function drawUniform({ kind, variantIndex }: PortraitOptions, neckColor: string): string {
  const accent = kind === 'nurse' ? '#0D4C92' : '#FFFFFF';
  const badge =
    kind === 'carer'
      ? '<rect x="122" y="176" width="20" height="9" rx="3" fill="#fff" opacity=".9"/>'
      : `<path d="M125 179h14M132 172v14" stroke="${accent}" stroke-width="4.5" stroke-linecap="round"/>`;
  return `
    <path d="M36 200q0-56 64-56t64 56z" fill="${selectVariant(UNIFORM_COLORS[kind], variantIndex)}"/>
    <path d="M87 122h26v24l-13 18-13-18z" fill="${neckColor}"/>
    <path d="M85 146l15 20 15-20" fill="none" stroke="${accent}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
    ${badge}`;
}

function drawFace(variantIndex: number): string {
  const eyes =
    variantIndex % 3 === 1
      ? '<path d="M80 98q6-6 12 0M108 98q6-6 12 0"/>'
      : '<g fill="#3B2A20" stroke="none"><circle cx="86" cy="97" r="3.4"/><circle cx="114" cy="97" r="3.4"/></g>';
  const mouth =
    variantIndex % 2 === 0
      ? '<path d="M90 114q10 9 20 0"/>'
      : '<path d="M89 113h22q-2 10-11 10t-11-10z" fill="#fff" stroke-width="2"/>';
  const glasses =
    variantIndex % 6 === 2
      ? '<g stroke-width="2.2"><circle cx="85" cy="97" r="11"/><circle cx="115" cy="97" r="11"/><path d="M96 96h8"/></g>'
      : '';
  return `
    <g fill="#F87171" opacity=".25"><circle cx="77" cy="110" r="6"/><circle cx="123" cy="110" r="6"/></g>
    <g stroke="#7C4A2D" stroke-width="2.8" fill="none" stroke-linecap="round" stroke-linejoin="round">${eyes}${mouth}${glasses}</g>`;
}

/** Draws a head-and-shoulders illustration and returns it as a JPEG. */
export function drawPortrait(options: PortraitOptions): Promise<Buffer> {
  const { variantIndex, kind, hairStyle } = options;
  const skin = selectVariant(SKINS, variantIndex + Math.floor(variantIndex / SKINS.length));
  const hairColor = selectVariant(HAIR_COLORS, variantIndex);
  const hair = HAIR_STYLES[hairStyle];
  const nurseCap =
    kind === 'nurse' && hair.back
      ? '<path d="M76 54l-6-22q30-12 60 0l-6 22q-24-8-48 0z" fill="#fff"/><path d="M73 40q27-10 54 0" fill="none" stroke="#1E293B" stroke-width="3"/>'
      : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" width="${PORTRAIT_SIDE}" height="${PORTRAIT_SIDE}">
    <rect width="200" height="200" fill="${selectVariant(BACKGROUNDS, variantIndex)}"/>
    <g fill="${hairColor}">${hair.back}</g>
    ${drawUniform(options, skin.neck)}
    <g fill="${skin.neck}"><circle cx="64" cy="98" r="7"/><circle cx="136" cy="98" r="7"/></g>
    <ellipse cx="100" cy="95" rx="36" ry="39" fill="${skin.face}"/>
    <g fill="${hairColor}">${hair.front}</g>
    ${nurseCap}${drawFace(variantIndex)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}
