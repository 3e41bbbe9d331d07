import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { formatMoment, LOCALES } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { SelectField } from './select-field';
import { IsCovered } from './sheet';

export interface DateTimeFieldProps {
  label: string;
  mode: 'datetime' | 'time';
  value: Date;
  onChange(value: Date): void;
  latest?: Date;
  error?: string;
}

export function DateTimeField({ label, mode, value, onChange, latest, error }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCovered = use(IsCovered);
  const [isOpen, setIsOpen] = useState(false);
  const confirm = (picked: Date) => {
    setIsOpen(false);
    onChange(picked);
  };
  return (
    <>
      <SelectField
        label={label}
        shown={formatMoment(language, mode === 'time' ? 'time' : 'dateAndTime', value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        isVisible={isOpen && !isCovered}
        mode={mode}
        date={value}
        maximumDate={latest}
        locale={LOCALES[language]}
        isDarkModeEnabled
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onConfirm={confirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
