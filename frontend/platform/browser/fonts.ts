import type { Language } from '@remanso/core/languages';
import { Asset } from 'expo-asset';
import { fontFamilies } from '@/design-system/tokens';
import { LOCALES } from '@/lib/dates';
import chineseBold from '../../assets/fonts/NotoSansSC-Bold.woff2';
import chineseName from '../../assets/fonts/NotoSansSC-LanguageName.woff2';
import chineseRegular from '../../assets/fonts/NotoSansSC-Regular.woff2';
import bold from '../../assets/fonts/Nunito-Bold.woff2';
import heavy from '../../assets/fonts/Nunito-ExtraBold.woff2';
import regular from '../../assets/fonts/Nunito-Regular.woff2';

const CHINESE = 'U+2E80-9FFF, U+FF00-FFEF';
/** "中文", which the language choice shows to everyone. */
const LANGUAGE_NAME = 'U+4E2D, U+6587';

// A browser fetches a face only when text in its range is drawn, so nobody waits for a script they do not read.
const FACES: [family: string, asset: number, unicodeRange?: string][] = [
  [fontFamilies.regular, regular],
  [fontFamilies.regular, chineseRegular, CHINESE],
  [fontFamilies.bold, bold],
  [fontFamilies.bold, chineseBold, CHINESE],
  [fontFamilies.bold, chineseName, LANGUAGE_NAME],
  [fontFamilies.heavy, heavy],
  [fontFamilies.heavy, chineseBold, CHINESE],
  [fontFamilies['regular-zh'], chineseRegular],
  [fontFamilies['bold-zh'], chineseBold],
];

let areDeclared = false;

export async function loadFonts(language: Language) {
  document.documentElement.lang = LOCALES[language];
  if (areDeclared) return;
  areDeclared = true;
  for (const [family, asset, unicodeRange] of FACES) {
    document.fonts.add(
      new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { unicodeRange, display: 'swap' }),
    );
  }
}
