/**
 * Reads "45.5", "45,50" and full-width digits. Anything else stays text, for the contract to refuse:
 * "1,200" and "1.200" mean different amounts in different countries.
 */
export function readNumber(typed: string): number | string {
  const plain = typed.normalize('NFKC').trim();
  return /^\d+([.,]\d{1,2})?$/.test(plain) ? Number(plain.replace(',', '.')) : typed;
}
