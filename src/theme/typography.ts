import { IBMPlexSansThaiLooped_400Regular } from '@expo-google-fonts/ibm-plex-sans-thai-looped/400Regular';
import { IBMPlexSansThaiLooped_500Medium } from '@expo-google-fonts/ibm-plex-sans-thai-looped/500Medium';
import { IBMPlexSansThaiLooped_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-thai-looped/600SemiBold';
import { IBMPlexSansThaiLooped_700Bold } from '@expo-google-fonts/ibm-plex-sans-thai-looped/700Bold';
import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { useFonts } from 'expo-font';

export const fontFamilies = {
  regular: 'IBMPlexSansThaiLooped_400Regular',
  medium: 'IBMPlexSansThaiLooped_500Medium',
  semibold: 'IBMPlexSansThaiLooped_600SemiBold',
  bold: 'IBMPlexSansThaiLooped_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const standardFontSizes = {
  /** Only for tab labels and badges. */
  micro: 12,
  caption: 14,
  body: 16,
  section: 18,
  header: 20,
  title: 24,
  display: 36,
};

export type TextVariant = keyof typeof standardFontSizes;

export const elderFontSizes: Record<TextVariant, number> = {
  micro: 16,
  caption: 18,
  body: 20,
  section: 22,
  header: 24,
  title: 28,
  display: 40,
};

/** A smaller ratio clips stacked Thai vowel and tone marks. */
export const LINE_HEIGHT_RATIO = 1.7;

export const MAX_TEXT_SCALE = 2;

/** Loads the bundled fonts. Returns true once loading has succeeded or failed. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    IBMPlexSansThaiLooped_400Regular,
    IBMPlexSansThaiLooped_500Medium,
    IBMPlexSansThaiLooped_600SemiBold,
    IBMPlexSansThaiLooped_700Bold,
    Feather,
  });
  return isLoaded || error !== null;
}
