export * from './ThemeProvider';
export * from './tokens';
export { MAX_TEXT_SCALE, useAppFonts } from './typography';
export type { FontWeight, TextVariant } from './typography';
