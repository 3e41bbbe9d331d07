import { foldForSearch } from '../text';
import { TRADITIONAL_PAIRS } from './traditional';

const simplified = new Map(TRADITIONAL_PAIRS.match(/\S\S/g)?.map((pair) => [pair.charAt(0), pair.charAt(1)]));

export const simplify = (character: string) => simplified.get(character) ?? character;

/** Removes case, accents, full-width forms, apostrophes and invisible characters. */
export const fold = (text: string) =>
  foldForSearch(text.replace(/['‘’ʼ`´＇\u00ad\u200b-\u200f\u2060\ufeff]/g, ''));
