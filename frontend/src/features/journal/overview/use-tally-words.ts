import type { Tally } from '@remanso/core/journal/statistics';
import { useTranslation } from 'react-i18next';

/** A count and a mean in words, on their own or as a sentence about `name`. */
export function useTallyWords() {
  const { t } = useTranslation();
  const blanksOf = ({ count, mean }: Tally) => ({ count, mean: mean.toFixed(1) });
  return {
    tally: (tally: Tally) => t('journal.tally', blanksOf(tally)),
    sentence: (name: string, tally: Tally) => t('journal.tallyOf', { name, ...blanksOf(tally) }),
  };
}
