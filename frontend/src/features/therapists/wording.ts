import type { Therapist } from '@remanso/core/contracts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { LOCALES } from '@/lib/dates';
import { useLanguage } from '@/store/settings';

/** In the therapist's own currency, named by its code, because many countries write theirs as "$". */
export function useFees({ feeMin: min, feeMax: max, currency }: Therapist) {
  const { t } = useTranslation();
  const locale = LOCALES[useLanguage()];
  if (max === 0) return t('therapists.free');
  const minimumFractionDigits = [min, max].every(Number.isInteger) ? 0 : 2;
  return t(min === max ? 'therapists.fee' : 'therapists.feeRange', {
    min,
    max,
    currency,
    locale,
    minimumFractionDigits,
  });
}

export const languagesOf = (t: TFunction, { languages }: Therapist) =>
  languages.map((language) => t(`crisis.languages.${language}`)).join(' · ');
