import { fold, simplify } from './fold';
import type { PhraseBook } from './phrases/phrase-book';

/** Punctuation that ends a clause, and both ends of the text. */
export const STOP = '.';
/** May or may not end a clause: a new line, an ellipsis, an emoji, a space between Chinese characters. */
export const PAUSE = '…';

const SMALLEST_MANY = 8;
const PIECE =
  /[a-z\d@$]+(?:[!*][a-z]+)?|[\u3400-\u9fff]+|\.{2,}|[.,;:!?。、()—\n\u2600-\u27bf\ud83c-\ud83e]/g;
const STOPS = new Set('.,;:!?。、()—');
const LOOK_ALIKES: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  '@': 'a',
  $: 's',
  '!': 'i',
};

export const isChinese = (piece: string) => piece >= '\u3400' && piece < '\ua000';
/** "s u i c i d e", "k.i.l.l" */
const joinSpacedLetters = (text: string) =>
  text.replace(/\b[a-z]([ .-])(?:[a-z]\1){2,12}[a-z]\b/g, (run, gap: string) => run.split(gap).join(''));
const squeeze = (word: string) => word.replace(/(.)\1+/g, '$1');
/** The word, and the word less each letter but its first. Two words that share one of these are a slip apart. */
const shortenings = (word: string) => Array.from(word, (_, at) => word.slice(0, at + 1) + word.slice(at + 2));
const wordsOf = (list: string) => fold(list).match(/\S+/g) ?? [];

/** Returns a function that turns text into words as the phrases spell them. A Chinese character is one word. */
export function createWordReader(books: PhraseBook[], vocabulary: Set<string>) {
  const readings = new Map<string, string[]>();
  for (const word of vocabulary) readings.set(word, [word]);
  for (const { spellings, fillers } of books) {
    for (const [usual, others] of Object.entries(spellings)) {
      const reading = wordsOf(usual);
      for (const other of wordsOf(others)) readings.set(other, reading);
    }
    for (const filler of wordsOf(fillers)) readings.set(filler, []);
  }
  const doubled = new Map<string, string[]>();
  readings.forEach((reading, word) => /(.)\1/.test(word) && doubled.set(squeeze(word), reading));
  const mistyped = books.flatMap(({ oftenMistyped }) => wordsOf(oftenMistyped));
  const slips = new Map(mistyped.flatMap((word) => shortenings(word).map((short) => [short, [word]])));

  /** "myslef", "suacide" */
  function readMistyped(word: string) {
    if (!mistyped.some((known) => known[0] === word[0] && Math.abs(known.length - word.length) <= 1))
      return undefined;
    return slips.get(shortenings(word).find((short) => slips.has(short)) ?? '');
  }

  /** "diiiie", "killl". A short word with one double letter is left alone: "odd" is not "OD". */
  function readStretched(word: string) {
    const squeezed = squeeze(word);
    if (squeezed === word || word.length <= 3) return undefined;
    return readings.get(squeezed) ?? doubled.get(squeezed);
  }

  /** "su1c1de", "k*ll". What spells no known word is read as its letters and numbers: "30pills", "die!please". */
  function readDisguised(piece: string): string[] {
    const letters = piece.replace(/[^a-z]/g, (symbol) => LOOK_ALIKES[symbol] ?? symbol);
    for (const vowel of letters.includes('*') ? 'iuoea' : 'i') {
      const reading = letters.length > 2 && readings.get(letters.replace('*', vowel));
      if (reading) return reading;
    }
    return (piece.match(/[a-z]+|\d+|!/g) ?? []).flatMap(read);
  }

  function read(piece: string): string[] {
    const known = readings.get(piece);
    if (known) return known;
    if (STOPS.has(piece)) return [STOP];
    if (!/[^a-z]/.test(piece)) return readStretched(piece) ?? readMistyped(piece) ?? [piece];
    if (!/\D/.test(piece)) return [Number(piece) < SMALLEST_MANY ? '<few>' : '<many>'];
    return /\w/.test(piece) ? readDisguised(piece) : [PAUSE];
  }

  return (text: string) => {
    const words = [STOP];
    let previous = '';
    for (const piece of joinSpacedLetters(fold(text)).match(PIECE) ?? []) {
      if (isChinese(piece)) {
        if (isChinese(previous)) words.push(PAUSE);
        for (const character of piece) words.push(simplify(character));
      } else {
        for (const word of read(piece)) if (word !== PAUSE || words.at(-1) !== PAUSE) words.push(word);
      }
      previous = piece;
    }
    words.push(STOP);
    return words;
  };
}
