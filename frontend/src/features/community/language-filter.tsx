import { LANGUAGES, type Language } from '@remanso/core/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipChoice } from '@/components/chip';
import { LANGUAGE_NAMES } from '@/components/language-choice';
import { Sheet } from '@/components/sheet';

/** Null stands for every language. */
export function LanguageFilter({
  value,
  onChange,
}: {
  value: Language | null;
  onChange(value: Language | null): void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('community.feed.language');
  const nameOf = (language: Language | null) =>
    language ? LANGUAGE_NAMES[language] : t('community.feed.allLanguages');
  return (
    <>
      <Chip
        icon="language-outline"
        label={nameOf(value)}
        aria-label={`${title}: ${nameOf(value)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChipChoice
            label={title}
            options={[...LANGUAGES, null]}
            labelOf={nameOf}
            value={value}
            onChange={(language) => {
              setIsOpen(false);
              onChange(language);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
