import type { Wording } from '../wording';

/** A biodecoding entry as it is written, under the body area that it belongs to. */
export interface BodySignal {
  id: string;
  signal: Wording;
  theme: Wording;
  questions: Wording[];
}
