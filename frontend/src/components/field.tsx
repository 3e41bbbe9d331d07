import { countCharacters } from '@remanso/core/text';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { colors } from '@/design-system/tokens';
import { IconButton } from './button';
import { Text, useFontClass } from './text';
import { useAnnouncement } from './use-announcement';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare box. Give it an `aria-label`. */
export function Input({ className = '', ...props }: InputProps) {
  return (
    <TextInput
      placeholderTextColor={colors.ink.muted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-h-12 min-w-0 rounded-control border border-line-input bg-raised-1 px-4 py-2.5 text-body text-ink ${useFontClass('regular')} ${className}`}
      {...props}
    />
  );
}

export function SearchInput({ label, ...props }: InputProps & { label: string }) {
  return (
    <Input aria-label={label} placeholder={label} autoCorrect={false} enterKeyHint="search" {...props} />
  );
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="small" tone="problem">
      {message}
    </Text>
  ) : null;
}

interface LabelledProps extends ViewProps {
  label: string;
  error?: string;
}

/** A control with its name above it and its problem below. */
export function Labelled({ label, error, children, ...view }: LabelledProps) {
  return (
    <View className="gap-1.5" {...view}>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

/** Counts instead of cutting: `maxLength` would cut pasted text, and counts unfinished pinyin on iOS. */
export function Counter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return (
    <Text variant="tiny" tone={used > limit ? 'problem' : 'muted'} className="text-right">
      {t('common.counter', { used, limit })}
    </Text>
  );
}

export interface FieldProps extends Omit<InputProps, 'maxLength'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. The limit itself is checked on submit. */
  limit?: number;
}

export function Field({ label, hint, error, limit, secureTextEntry, className = '', ...input }: FieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Labelled label={label} error={error}>
        <View className="justify-center">
          <Input
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            secureTextEntry={secureTextEntry && !isRevealed}
            className={`${input.multiline ? 'min-h-28' : ''} ${secureTextEntry ? 'pr-12' : ''}`}
            {...input}
          />
          {secureTextEntry && (
            <IconButton
              label={t(isRevealed ? 'common.hideTyped' : 'common.showTyped')}
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              onPress={() => setIsRevealed(!isRevealed)}
              className="absolute right-1"
            />
          )}
        </View>
        {hint && !error ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Labelled>
      {limit !== undefined && <Counter text={input.value ?? ''} limit={limit} />}
    </View>
  );
}
