import { RISK_PHRASES } from './phrases';

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();

const phrases = Object.values(RISK_PHRASES).flat().map(fold);

/** Whether the text holds a warning sign in any of the three languages, since people mix them. */
export function showsRisk(text: string): boolean {
  const folded = fold(text);
  return phrases.some((phrase) => folded.includes(phrase));
}
