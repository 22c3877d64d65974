import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSerifDevanagari_400Regular } from '@expo-google-fonts/noto-serif-devanagari/400Regular';
import { NotoSerifDevanagari_500Medium } from '@expo-google-fonts/noto-serif-devanagari/500Medium';
import { NotoSerifDevanagari_600SemiBold } from '@expo-google-fonts/noto-serif-devanagari/600SemiBold';
import { NotoSerif_400Regular_Italic } from '@expo-google-fonts/noto-serif/400Regular_Italic';

/** One family per weight: on Android, `fontWeight` and `fontStyle` select the system font. */
export const FONT_ASSETS = {
  sans400: NotoSansDevanagari_400Regular,
  sans500: NotoSansDevanagari_500Medium,
  sans600: NotoSansDevanagari_600SemiBold,
  sans700: NotoSansDevanagari_700Bold,
  serif400: NotoSerifDevanagari_400Regular,
  serif500: NotoSerifDevanagari_500Medium,
  serif600: NotoSerifDevanagari_600SemiBold,
  /** The only family that has the IAST letters. It has no Devanagari. */
  italic400: NotoSerif_400Regular_Italic,
};

export type FontFamily = keyof typeof FONT_ASSETS;
