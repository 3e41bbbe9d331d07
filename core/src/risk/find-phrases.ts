import { createMatcher, type Match } from './matcher';
import { createParser } from './notation';
import { en } from './phrases/en/book';
import { es } from './phrases/es/book';
import { zh } from './phrases/zh/book';
import { createWordReader } from './words';

const BOOKS = [en, es, zh];
const KINDS = ['signs', 'cues', 'harmless'] as const;

export type Finding = Match<{ kind: (typeof KINDS)[number]; group: string }>;

function withoutHarmless(findings: Finding[], wordCount: number) {
  // For each word, the furthest word that a harmless phrase over it reaches.
  const coveredTo = new Int32Array(wordCount);
  // "no… quiero morir" is not a denial.
  const harmless = findings.filter(({ label, crossesPause }) => label.kind === 'harmless' && !crossesPause);
  for (const { first, last } of harmless) {
    for (let word = first; word <= last; word++) coveredTo[word] = Math.max(coveredTo[word] ?? 0, last);
  }
  return findings.filter(
    ({ label, first, last }) => label.kind !== 'harmless' && last > (coveredTo[first] ?? 0),
  );
}

export function createPhraseFinder() {
  const vocabulary = new Set<string>();
  const match = createMatcher(
    BOOKS.flatMap((book) => {
      const parse = createParser(book.parts, vocabulary);
      return KINDS.flatMap((kind) =>
        Object.entries(book[kind]).map(([group, phrases]) => ({
          label: { kind, group },
          pattern: phrases.map((phrase) => [parse(phrase)]),
        })),
      );
    }),
  );
  return {
    vocabulary,
    readWords: createWordReader(BOOKS, vocabulary),
    /** The signs and cues among the words, less those that lie wholly inside a harmless phrase. */
    findPhrases: (words: string[]) => withoutHarmless(match(words), words.length),
  };
}
