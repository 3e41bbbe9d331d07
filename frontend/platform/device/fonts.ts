import type { Language } from '@remanso/core/languages';
import { loadAsync } from 'expo-font';
import { fontFamilies } from '@/design-system/tokens';
import chineseBold from '../../assets/fonts/NotoSansSC-Bold.ttf';
import chineseRegular from '../../assets/fonts/NotoSansSC-Regular.ttf';
import bold from '../../assets/fonts/Nunito-Bold.ttf';
import heavy from '../../assets/fonts/Nunito-ExtraBold.ttf';
import regular from '../../assets/fonts/Nunito-Regular.ttf';

/** Only the language in use is loaded. A phone draws any other script with its system font. */
export const loadFonts = (language: Language) =>
  loadAsync(
    language === 'zh'
      ? { [fontFamilies['regular-zh']]: chineseRegular, [fontFamilies['bold-zh']]: chineseBold }
      : { [fontFamilies.regular]: regular, [fontFamilies.bold]: bold, [fontFamilies.heavy]: heavy },
  );
