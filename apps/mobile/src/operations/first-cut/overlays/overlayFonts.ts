import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

const FONT_SOURCES = { BricolageGrotesque_700Bold, BricolageGrotesque_800ExtraBold, Inter_600SemiBold };

export type OverlayFontFamily = keyof typeof FONT_SOURCES;

let cachedFonts: SkTypefaceFontProvider | null = null;

export async function loadOverlayFonts(): Promise<SkTypefaceFontProvider> {
  if (cachedFonts) return cachedFonts;
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const [fontFamily, source] of Object.entries(FONT_SOURCES)) {
    const typeface = await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
    if (!typeface) throw new Error(`The asset of fontFamily (${fontFamily}) is not a typeface`);
    fonts.registerFont(typeface, fontFamily);
  }
  cachedFonts = fonts;
  return fonts;
}
