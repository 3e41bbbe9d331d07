import { foldForSearch } from '@remanso/core/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useCountryNames } from '@/i18n/countries';
import { useLanguage } from '@/store/settings';
import { SearchInput } from './field';
import { Icon } from './icon';
import { SelectField } from './select-field';
import { Sheet, type SheetProps } from './sheet';
import { EmptyState } from './states';
import { Text } from './text';
import { Touchable } from './touchable';

interface CountryProps {
  value: string | null;
  onChange(country: string): void;
}

export function CountrySheet({
  value,
  onChange,
  ...sheet
}: CountryProps & Pick<SheetProps, 'onClose' | 'offersHelp'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = useCountryNames();
  const [search, setSearch] = useState('');
  const countries = useMemo(() => {
    const collator = new Intl.Collator(language);
    return Object.entries(names).sort(([, a], [, b]) => collator.compare(a, b));
  }, [language, names]);

  const sought = foldForSearch(search);
  const choose = (country: string) => {
    onChange(country);
    sheet.onClose();
  };
  return (
    <Sheet title={t('common.country.choose')} scrolls={false} {...sheet}>
      <SearchInput label={t('common.country.search')} value={search} onChangeText={setSearch} />
      <FlatList
        data={countries.filter(
          ([code, name]) => foldForSearch(name).includes(sought) || code.toLowerCase() === sought,
        )}
        keyExtractor={([code]) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('common.country.noMatch')} />}
        renderItem={({ item: [code, name] }) => (
          <Touchable onPress={() => choose(code)} className="min-h-12 flex-row items-center px-1">
            <Text variant={code === value ? 'strong' : 'body'} className="flex-1">
              {name}
            </Text>
            {code === value && <Icon name="checkmark" tone="accent" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

export function CountryField({ error, ...country }: CountryProps & { error?: string }) {
  const { t } = useTranslation();
  const names = useCountryNames();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('common.country.label')}
        shown={names[country.value ?? ''] ?? t('common.country.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CountrySheet {...country} onClose={() => setIsOpen(false)} />}
    </>
  );
}
