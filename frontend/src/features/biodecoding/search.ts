import type { BodyArea } from '@remanso/core/content';
import type { BiodecodingEntry } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { plainWords } from './plain-words';
import { isVague, searchWords, type SearchWord } from './search-words';

/** A disease is never answered with a reflection, not even one on the same part of the body. */
const DISEASE =
  /cancer|tumou?r|(?:melan|carcin|lymph|linf|glauc)oma|itis\b|osis\b|ulcer|hernia|infec|disease|enfermedad|[癌瘤炎病]|溃疡|感染/;

const inEveryLanguage = ({ en, es, zh }: Translatable) => [en, es, zh].join(' ');

/** A word that has no listed meaning may be half typed, or end in another gender or person than the entry's. */
function matcherFor({ stem, meaning }: SearchWord) {
  const start = stem.replace(/(\w{4})[aeo]$/, '$1');
  return (words: SearchWord[]) =>
    words.some((word) => (meaning ? word.meaning === meaning : word.stem.startsWith(start)));
}

/** Reads the entries once, and gives a function that finds the best of them for a search in any language. */
export function searchOver(entries: readonly BiodecodingEntry[], nameOf: (area: BodyArea) => string) {
  const index = entries.map((entry) => ({
    entry,
    signal: searchWords(inEveryLanguage(entry.signal)),
    area: searchWords(nameOf(entry.bodyArea)),
    theme: plainWords(inEveryLanguage(entry.theme)),
  }));

  return (search: string): BiodecodingEntry[] => {
    const phrase = plainWords(search);
    if (!phrase || DISEASE.test(phrase)) return [];

    const words = searchWords(search);
    const all = words.map(matcherFor);
    const telling = words.every(isVague) ? all : words.filter((word) => !isVague(word)).map(matcherFor);
    const bySignal = index
      .filter(
        ({ signal, area }) =>
          telling.filter((isIn) => isIn(signal) || isIn(area)).length > telling.length / 2,
      )
      .map(({ entry, signal }) => ({ entry, score: all.filter((isIn) => isIn(signal)).length }))
      .sort((a, b) => b.score - a.score);

    // From the start of a word, so that "ear" does not find "tears". Plain words need no escaping.
    const inTheme = new RegExp(`(?:^|\\W)${phrase}`);
    const found = bySignal.length > 0 ? bySignal : index.filter(({ theme }) => inTheme.test(theme));
    return found.map(({ entry }) => entry);
  };
}
