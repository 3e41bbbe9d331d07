import { foldForSearch } from '../text';
import { DENIALS, LEAD_INS, ORDERS, SLURS, WISHES } from './hurtful-phrases';

const anyOf = ({ spaced, chinese }: typeof SLURS) => `(?:\\b(?:${spaced.join('|')})\\b|${chinese.join('|')})`;

const SLUR = new RegExp(anyOf(SLURS));
const ORDER = new RegExp(`^(?:${anyOf(LEAD_INS)} ?){0,6}${anyOf(ORDERS)}`);
const WISH = new RegExp(anyOf(WISHES));
const DENIAL = new RegExp(anyOf(DENIALS));
const CLAUSE_BREAK = /[\n.,;:!?¡¿"“”«»()—。、「」]/;

function urgesHarm(clause: string) {
  if (ORDER.test(clause)) return true;
  const start = clause.search(WISH);
  return start >= 0 && !DENIAL.test(clause.slice(0, start).trim());
}

/** Whether a text holds a plain slur or urges someone to harm themselves, in any of the three languages. */
export const soundsHurtful = (text: string) =>
  foldForSearch(text)
    .replace(/['’*_\u200b-\u200f\u2060]/g, '')
    .split(CLAUSE_BREAK)
    .map((clause) => clause.replace(/\s+/g, ' ').trim())
    .some((clause) => SLUR.test(clause) || urgesHarm(clause));
