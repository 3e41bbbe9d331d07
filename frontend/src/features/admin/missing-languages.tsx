import { fieldsOf } from '@remanso/core/differences';
import { LANGUAGES, type Language } from '@remanso/core/languages';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';

/** The languages in which some English text, anywhere inside `value`, has no translation. */
export function missingLanguages(value: unknown): Language[] {
  const fields = fieldsOf(value);
  const texts = [...fields.keys()].filter((path) => /(^|\.)en$/.test(path));
  return LANGUAGES.filter((language) =>
    texts.some((path) => !String(fields.get(path.replace(/en$/, language)) ?? '').trim()),
  );
}

export function MissingLanguages({ languages }: { languages: Language[] }) {
  const { t } = useTranslation();
  if (languages.length === 0) return null;
  const language = languages.map((code) => t(`crisis.languages.${code}`)).join(' · ');
  return <Badge tone="caution" icon="language-outline" label={t('admin.missing', { language })} />;
}
