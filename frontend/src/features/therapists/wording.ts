import type { Therapist } from '@remanso/core/contracts';
import type { TFunction } from 'i18next';

/** In the therapist's own currency, named by its code, because many countries write theirs as "$". */
export function feesOf(t: TFunction, { feeMin: min, feeMax: max, currency }: Therapist) {
  if (max === 0) return t('therapists.free');
  const minimumFractionDigits = [min, max].every(Number.isInteger) ? 0 : 2;
  return t(min === max ? 'therapists.fee' : 'therapists.feeRange', {
    min,
    max,
    currency,
    minimumFractionDigits,
  });
}

export const languagesOf = (t: TFunction, { languages }: Therapist) =>
  languages.map((language) => t(`therapists.languages.${language}`)).join(' · ');
