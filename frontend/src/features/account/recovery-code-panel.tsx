import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { recoveryCodeGroups } from '@/lib/vault/recovery-code';
import type { DataKey } from '@/lib/vault/vault';
import { recoverySecretOf } from '@/lib/vault/wraps';

export function RecoveryCodePanel({ dataKey }: { dataKey: DataKey }) {
  const { t } = useTranslation();
  const groups = recoveryCodeGroups(recoverySecretOf(dataKey));
  const copy = useMutation({ mutationFn: () => setStringAsync(groups.join('-')) });
  // Spaced out, so that a screen reader spells the groups instead of pronouncing them.
  const spelled = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <Card className="gap-3">
      <Text aria-hidden variant="eyebrow" className="text-center">
        {t('recovery.title')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${t('recovery.title')}: ${spelled}`}
        className="flex-row flex-wrap justify-center gap-y-2"
      >
        {groups.map((group, index) => (
          <Text key={index} selectable variant="heading" className="w-1/4 min-w-[4.25rem] text-center">
            {group}
          </Text>
        ))}
      </View>
      <FailureNotice error={copy.error} />
      <Button
        look="quiet"
        icon={copy.data ? 'checkmark' : 'copy-outline'}
        label={t(copy.data ? 'common.copied' : 'common.copy')}
        onPress={() => copy.mutate()}
      />
    </Card>
  );
}
