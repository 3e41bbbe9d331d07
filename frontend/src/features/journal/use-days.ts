import { shiftDay } from '@remanso/core/journal/calendar';
import { useTranslation } from 'react-i18next';
import { formatLocal, localDateOf } from '@/lib/dates';
import { useNow } from '@/lib/use-now';
import { useLanguage } from '@/store/settings';

export function useToday() {
  // The clock only prompts a redraw. It can be a minute old, which would hide an entry saved just after midnight.
  useNow();
  return localDateOf(new Date());
}

export function useDayName(day: string) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  if (day === today) return t('common.today');
  if (day === shiftDay(today, -1)) return t('common.yesterday');
  return formatLocal(language, day.slice(0, 4) === today.slice(0, 4) ? 'day' : 'date', day);
}
