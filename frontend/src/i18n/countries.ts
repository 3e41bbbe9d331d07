import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Hermes has no Intl.DisplayNames, so names come from i18n-iso-countries, which lists several for some. */
export const countryNames = (
  { countries }: { countries: Record<string, string | string[]> },
  everyday: Record<string, string>,
) => ({
  ...Object.fromEntries(Object.entries(countries).map(([code, names]) => [code, [names].flat()[0] ?? code])),
  ...everyday,
});

/** Country names in the member's language, by ISO 3166 code. */
export function useCountryNames(): Record<string, string> {
  const { t } = useTranslation();
  return useMemo(() => t('countries', { returnObjects: true }), [t]);
}
