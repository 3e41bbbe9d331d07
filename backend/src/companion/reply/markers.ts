import { SAFETY_PLAN_OFFER, type Offer } from '@remanso/core/companion';
import { rewrite } from './rewrite';

export type Mark = 'risk' | Offer;

/** The words that the prompts ask the model to write in square brackets. Models sometimes translate them. */
const MARKS = new Map<string, Mark>([
  ['RISK', 'risk'],
  ['RIESGO', 'risk'],
  ['风险', 'risk'],
  ['PLAN', SAFETY_PLAN_OFFER],
  ['BREATHE', 'long-exhale'],
  ['GROUND', 'five-senses'],
  ['RELAX', 'body-scan'],
  ['GRATITUDE', 'three-good-things'],
  ['SLEEP', 'wind-down'],
]);

const BRACKETED = /[[【［]+ ?([\p{L}_: -]{1,30})(?:[\]】］]+|$) ?/gu;
const UNFINISHED = /[[【［]+[\p{L}_: -]{0,31}[\]】］]*$/u;
const INVENTED = /^[A-ZÁÉÍÓÚ_: -]+$/;

/** Takes the model's markers out of its text, with any that it invented, and reports those that mean something. */
export const withoutMarkers = (pieces: AsyncIterable<string>, onMark: (mark: Mark) => void) => {
  const strip = (text: string) =>
    text.replace(BRACKETED, (whole, name: string) => {
      const mark = MARKS.get(name.trim().toUpperCase());
      if (mark) onMark(mark);
      return mark || INVENTED.test(name) ? '' : whole;
    });
  return rewrite(pieces, UNFINISHED, strip);
};
