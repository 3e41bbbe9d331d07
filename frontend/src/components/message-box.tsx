import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Input } from './field';

interface MessageBoxProps extends TextInputProps {
  label: string;
  canSend: boolean;
  isSending?: boolean;
  onSend(): void;
  /** A button to stand before Send. */
  children?: ReactNode;
}

/** A box that grows with its text, and its Send button. */
export function MessageBox({ label, canSend, isSending, onSend, children, ...input }: MessageBoxProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-end gap-2">
      <Input
        multiline
        aria-label={label}
        placeholder={label}
        // A browser takes this as the height to start from. A phone would never grow past it.
        numberOfLines={Platform.OS === 'web' ? 1 : undefined}
        className="max-h-32 flex-1 web:[field-sizing:content]"
        {...input}
      />
      <View className="mb-0.5 flex-row gap-2">
        {children}
        <IconButton
          look="action"
          icon="arrow-up"
          label={t('common.send')}
          disabled={!canSend}
          isBusy={isSending}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
