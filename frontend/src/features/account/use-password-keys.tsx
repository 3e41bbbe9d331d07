import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';

const PROGRESS_STEPS = 20;

/** Stretches a password, which takes seconds on a phone, and gives the progress to show meanwhile. */
export function usePasswordKeys() {
  const { t } = useTranslation();
  const [done, setDone] = useState<number>();

  async function derive(email: string, password: string) {
    const { stretchPassword } = await import('@/lib/vault/password');
    const report = (share: number) => setDone(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS);
    return stretchPassword(email, password, report).finally(() => setDone(undefined));
  }

  const progress = done !== undefined && (
    <View className="gap-2">
      <Text variant="small" tone="muted">
        {t('account.preparingKey')}
      </Text>
      <ProgressBar label={t('account.preparingKey')} done={done} />
    </View>
  );
  return { derive, progress };
}
