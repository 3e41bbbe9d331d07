import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { FieldError } from './field';

interface CopyButtonProps {
  text: string;
  look?: 'action' | 'quiet';
  onCopied?(): void;
}

/** It needs no provider, so that it works beside a hotline on the error screen too. */
export function CopyButton({ text, look = 'quiet', onCopied }: CopyButtonProps) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState<boolean>();
  async function copy() {
    const isDone = await setStringAsync(text).catch(() => false);
    setIsCopied(isDone);
    if (isDone) onCopied?.();
  }
  return (
    <>
      {isCopied === false && <FieldError message={t('problems.unexpected')} />}
      <Button
        aria-live="polite"
        look={look}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'common.copied' : 'common.copy')}
        onPress={() => void copy()}
      />
    </>
  );
}
