import { LANGUAGES, type Language } from '@remanso/core/languages';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/store/settings';
import { ChipChoice } from './chip';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', zh: '中文' };

export function LanguageChoice({ onChange }: { onChange(language: Language): void }) {
  const { t } = useTranslation();
  return (
    <ChipChoice
      label={t('common.language')}
      options={LANGUAGES}
      labelOf={(language) => LANGUAGE_NAMES[language]}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
