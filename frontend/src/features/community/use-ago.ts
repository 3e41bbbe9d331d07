import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/dates';
import { useNow } from '@/lib/use-now';
import { useLanguage } from '@/store/settings';

/** Such as "12 min ago". After a month, the date. */
export function useAgo(instant: string) {
  const { t } = useTranslation();
  const language = useLanguage();
  const minutes = Math.floor((useNow().getTime() - Date.parse(instant)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('community.ago.now');
  if (hours < 1) return t('community.ago.minutes', { count: minutes });
  if (days < 1) return t('community.ago.hours', { count: hours });
  return days <= 30
    ? t('community.ago.days', { count: days })
    : formatMoment(language, 'date', new Date(instant));
}
