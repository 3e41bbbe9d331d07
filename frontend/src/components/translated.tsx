import { inLanguage, type Translatable } from '@remanso/core/languages';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/store/settings';
import { Badge } from './badge';

/** Reads content in the member's language, or in English where that is missing. */
export function useReadContent() {
  const language = useLanguage();
  return (text: Translatable) => inLanguage(text, language).text;
}

/** The small label that goes with content when any of its `texts` fell back to English. */
export function FallbackLabel({ texts }: { texts: Translatable[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return texts.some((text) => inLanguage(text, language).isFallback) ? (
    <Badge icon="language-outline" label={t('common.inEnglish')} />
  ) : null;
}
