import { foldForSearch } from '@remanso/core/text';

/** Lower-case words with no accents, apostrophes or punctuation, one space apart: "Can’t, ¡ay!" is "cant ay". */
export const plainWords = (text: string) =>
  foldForSearch(text.replace(/['’‘´`]/g, ''))
    .replace(/[^a-z0-9\u3400-\u9fff]+/g, ' ')
    .replace(/([\u3400-\u9fff]) (?=[\u3400-\u9fff])/g, '$1')
    .trim();
