import { rewrite } from './rewrite';

// prettier-ignore
const SPELLINGS = [
  'zero cero 零 〇', 'one uno 一 幺', 'two dos 二', 'three tres 三', 'four cuatro 四',
  'five cinco 五', 'six seis 六', 'seven siete 七', 'eight ocho 八', 'nine nueve 九',
].map((names) => names.split(' '));

const spelled = SPELLINGS.flat().map((name) => (name.length > 1 ? `\\b${name}\\b` : name));
const DIGIT = `(?:\\p{Nd}|${spelled.join('|')})`;
const GAP = '[\\p{Zs}\\p{Pd}\\t−.·/()（）]{0,3}';
const RUN = `[+(（]?${DIGIT}(?:(?:${GAP}|,)${DIGIT})*`;

const EACH_DIGIT = new RegExp(DIGIT, 'giu');
// Letters after a hyphen belong to the number, as in 1-800-273-TALK.
const NUMBER = new RegExp(`(${RUN})(-[a-z]+)?([)）]?)`, 'giu');
const UNFINISHED = new RegExp(`(?:${RUN}(?:${GAP}|,)[a-z]*|[+(（])$`, 'iu');

const EVERYDAY = [
  /** 10-15 minutes, 24/7, 12.5 */
  /^\(?\d{1,2} ?[\p{Pd}./] ?\d{1,2}$/u,
  /** 10,000 steps */
  /^\(?\d{1,3},\d00$/,
];
/** The counts of grounding and breathing exercises, such as 5-4-3-2-1 and 4-7-8. */
const COUNTS = ['54321', '321', '333', '478', '444', '4444', '446', '123', '1234'];
const SHORTEST_PHONE = 3;
const LONGEST_QUOTE = 6;

const digitsOf = (text: string) =>
  (text.normalize('NFKC').toLowerCase().match(EACH_DIGIT) ?? [])
    .map((digit) => (/\p{Nd}/u.test(digit) ? digit : SPELLINGS.findIndex((names) => names.includes(digit))))
    .join('');

export interface NumberRules {
  /** The real lines of the member's country, as printed and as dialled. */
  phones: string[];
  /** What the member wrote. A year or an amount of theirs may be said back to them. */
  said: string;
  /** Stands in for any other number. */
  replacement: string;
}

/** Lets through only numbers that are known to be real. Emergency numbers have three digits, so doubt starts there. */
export function withoutMadeUpNumbers(pieces: AsyncIterable<string>, rules: NumberRules) {
  const phones = rules.phones.map(digitsOf);
  // "988 (24 hours)" reads as one run of digits.
  const isPhone = (run: string) =>
    [run, run.replace(/\D+24(\/7)?$/, '')].some((it) => phones.includes(digitsOf(it)));
  const quoted = new Set(rules.said.match(/\d+(?:[,.]\d+)*/g)?.map((amount) => amount.replace(/\D/g, '')));

  function isSafe(run: string) {
    const digits = digitsOf(run);
    return (
      digits.length < SHORTEST_PHONE ||
      isPhone(run) ||
      (digits.length <= LONGEST_QUOTE && quoted.has(digits)) ||
      (COUNTS.includes(digits) && !/\p{Nd}{2}/u.test(run)) ||
      EVERYDAY.some((shape) => shape.test(run))
    );
  }
  return rewrite(pieces, UNFINISHED, (text) =>
    text.replace(NUMBER, (whole, run: string, _letters, closing: string) => {
      if (isSafe(run)) return whole;
      return rules.replacement + (/[(（][^)）]*$/.test(run) ? '' : closing);
    }),
  );
}
