import { createContext, useContext, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { colors, gradients } from './tokens';
import {
  LINE_HEIGHT_RATIO,
  MAX_TEXT_SCALE,
  elderFontSizes,
  fontFamilies,
  standardFontSizes,
} from './typography';
import type { FontWeight, TextVariant } from './typography';

/** Below this window width, in multiples of the body font size, two text columns do not fit. */
const MIN_TWO_COLUMN_WIDTH_EM = 18;
/** Below this window width, a long word does not fit beside an icon, a button or a field. */
const MIN_SIDE_COLUMN_WIDTH_EM = 14;
/** Below this window height, pinned headers and footers leave too little room to scroll. */
const MIN_TALL_HEIGHT_EM = 38;
/** Below this window width, a trailing status does not fit beside a row's text. */
const MIN_TRAILING_COLUMN_WIDTH_EM = 22;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

interface Theme {
  isElder: boolean;
  /** True when text is so large for the window that side-by-side content must stack. */
  isStacked: boolean;
  /**
   * The last width step, after `isNarrow` and `isStacked`. False when a long word needs the whole
   * row, so that no icon, button or field fits beside it.
   */
  hasSideColumn: boolean;
  /** True when the window holds so few lines that only the primary action should stay pinned. */
  isShort: boolean;
  /** True when a row has no room for a trailing status beside its text. */
  isNarrow: boolean;
  touchTarget: number;
  secondaryTextColor: string;
  heroGradient: readonly [string, string];
  /** Caps the system font scale so that its product with `textScale` is at most `MAX_TEXT_SCALE`. */
  maxFontSizeMultiplier: number;
  getFontStyle: (variant: TextVariant, weight: FontWeight, maxScale?: number) => FontStyle;
}

interface ThemeProviderProps {
  isElder?: boolean;
  /** The user's text-size setting, from 1 to `MAX_TEXT_SCALE`. */
  textScale?: number;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  isElder = false,
  textScale = 1,
  children,
}: ThemeProviderProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const fontSizes = isElder ? elderFontSizes : standardFontSizes;
  const totalScale = Math.min(textScale * fontScale, MAX_TEXT_SCALE);
  const widthEm = width / (fontSizes.body * totalScale);
  const isStacked = widthEm < MIN_TWO_COLUMN_WIDTH_EM;
  const hasSideColumn = widthEm >= MIN_SIDE_COLUMN_WIDTH_EM;
  const isNarrow = widthEm < MIN_TRAILING_COLUMN_WIDTH_EM;
  const isShort = height / (fontSizes.body * totalScale) < MIN_TALL_HEIGHT_EM;

  const theme = useMemo<Theme>(
    () => ({
      isElder,
      isStacked,
      hasSideColumn,
      isShort,
      isNarrow,
      touchTarget: isElder ? 56 : 48,
      secondaryTextColor: isElder ? colors.text : colors.textSecondary,
      heroGradient: isElder ? gradients.elderHero : gradients.hero,
      maxFontSizeMultiplier: MAX_TEXT_SCALE / textScale,
      getFontStyle: (variant, weight, maxScale = MAX_TEXT_SCALE) => {
        const fontSize = Math.round(fontSizes[variant] * Math.min(textScale, maxScale));
        return {
          fontFamily: fontFamilies[weight],
          fontSize,
          lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
        };
      },
    }),
    [fontSizes, hasSideColumn, isElder, isNarrow, isShort, isStacked, textScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}
