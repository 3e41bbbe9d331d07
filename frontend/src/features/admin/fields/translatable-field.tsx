import { LANGUAGES, type Language, type Translatable } from '@remanso/core/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Counter, FieldError, Input, Labelled } from '@/components/field';
import { Text } from '@/components/text';
import { missingLanguages } from '../missing-languages';
import type { SpecProps } from './field-spec';
import { useField } from './use-field';

const ONE_LINE_UP_TO = 80;

/** One text in all three languages: stacked on a phone, side by side at a desk. */
export function TranslatableField({
  spec: { limit, isOptional },
  label,
  ...bound
}: SpecProps<'translatable'>) {
  const { t } = useTranslation();
  const { ref, value, onChange, errorIn } = useField(bound);
  const text: Translatable = value ?? { en: '' };
  const missing = missingLanguages(text);
  const type = (language: Language, typed: string) => {
    const next = { ...text, [language]: typed };
    onChange(isOptional && !Object.values(next).some(Boolean) ? null : next);
  };

  return (
    <Labelled label={label}>
      <View className="gap-2 md:flex-row md:gap-4">
        {LANGUAGES.map((language) => {
          const name = t(`crisis.languages.${language}`);
          const isMissing = missing.includes(language);
          return (
            <View key={language} className="gap-1 md:flex-1">
              <View className="flex-row flex-wrap justify-between gap-x-2 px-1">
                <Text variant="tiny" tone={isMissing ? 'caution' : 'muted'}>
                  {isMissing ? t('admin.missing', { language: name }) : name}
                </Text>
                <Counter text={text[language] ?? ''} limit={limit} />
              </View>
              <Input
                ref={language === 'en' ? ref : undefined}
                aria-label={`${label}: ${name}`}
                aria-invalid={Boolean(errorIn(language))}
                multiline={limit > ONE_LINE_UP_TO}
                className={limit > 2 * ONE_LINE_UP_TO ? 'min-h-32' : ''}
                value={text[language] ?? ''}
                onChangeText={(typed) => type(language, typed)}
              />
              <FieldError message={errorIn(language)} />
            </View>
          );
        })}
      </View>
    </Labelled>
  );
}
