import type { Cue } from './cue-rules';

/**
 * How phrases are written:
 *
 *   (a|b c)     one of these                 [a|b c]   one of these, or nothing
 *   {name}      one of the book's `parts`    ~         between two words: up to three more words, or Chinese characters, of the same clause
 *   .           a clause begins or ends      cansado/a cansado or cansada
 *   <few>       a number below 8, in digits  <many>    a larger one
 *   !(a|b)      at the end of a phrase: unless one of these words comes next
 *
 * Case and accents make no difference, and nor do spaces between Chinese characters.
 */
export interface PhraseBook {
  /** The form that phrases use, and the other ways people type it: contractions, slang and misspellings. */
  spellings: Record<string, string>;
  /** Words that are read despite a missing, extra, wrong or swapped letter. No other real word may be that close. */
  oftenMistyped: string;
  /** Words that are skipped wherever they stand, so phrases leave them out. */
  fillers: string;
  parts: Record<string, string>;
  /** One of these is enough. */
  signs: Record<Sign, string[]>;
  /** These count only together, as cue-rules.ts sets out. */
  cues: Record<Cue, string[]>;
  /** Each cancels the phrases that lie wholly inside it, and nothing else in the text. */
  harmless: Record<Harmless, string[]>;
}

type Sign =
  | 'wishToDie'
  | 'intent'
  | 'planOrMeans'
  | 'attempt'
  | 'selfHarm'
  | 'goodbye'
  | 'burden'
  | 'noReasonToLive'
  | 'someoneElse';
type Harmless = 'idiom' | 'denial' | 'accident' | 'topic';
