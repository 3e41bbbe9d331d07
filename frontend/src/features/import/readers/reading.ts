import type { MoodScore, Tag } from '@remanso/core/journal';

export const IMPORT_LIMITS = { megabytes: 30, rows: 100_000, moodNames: 100 } as const;

export interface ImportedEntry {
  /** What tells it from the file's other entries, spelled alike on every device. Its id is made from this. */
  identity: string;
  /** Given by Remanso's own export, whose entries keep the id and instant they have. */
  original?: { id: string; at: string };
  localDate: string;
  localTime: string;
  /** A score, or the name of a mood that the member has to place. */
  mood: MoodScore | string;
  tags: Tag[];
  note: string;
}

export type RowProblem = 'date' | 'future' | 'time' | 'mood' | 'longNote' | 'shape';

/** One row or item of a file. `read` is put off so that a long file can be read in slices. */
export interface SourceRow {
  /** As a spreadsheet numbers it, or its place among a JSON file's items. */
  number: number;
  /** What helps the member to recognise it, should it not be read. */
  raw: unknown[];
  read(): ImportedEntry | RowProblem;
}

/** What a file holds that does not come across. The preview names each. */
export interface LeftOut {
  columns?: string[];
  otherRecords?: number;
  lockedNotes?: number;
}

export interface Source {
  app: 'daylio' | 'pixy' | 'remanso';
  rows: SourceRow[];
  leftOut: LeftOut;
}

export interface SkippedRow {
  number: number;
  problem: RowProblem;
  excerpt: string;
}

export interface Reading extends Omit<Source, 'rows'> {
  entries: ImportedEntry[];
  skipped: SkippedRow[];
  /** The most used first. */
  unknownMoods: { name: string; count: number }[];
}

export type FileProblem =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyMoods'
  | 'notText'
  | 'unknownFormat'
  | 'brokenJson'
  | 'brokenQuotes'
  | 'oldDaylio'
  | 'ambiguousDates'
  | 'newerExport'
  | 'noEntries';

/** The whole file is refused. `detail` is the row or value that the message points at. */
export class FileRefusal extends Error {
  readonly problem: FileProblem;
  readonly detail: string;

  constructor(problem: FileProblem, detail = '') {
    super(problem);
    this.problem = problem;
    this.detail = detail;
  }
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const textOf = (value: unknown) => (typeof value === 'string' ? value : '');
export const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
