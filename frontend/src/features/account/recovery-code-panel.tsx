import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { CopyButton } from '@/components/copy-button';
import { Text } from '@/components/text';
import { recoveryCodeGroups } from '@/lib/vault/recovery-code';
import type { DataKey } from '@/lib/vault/vault';
import { recoverySecretOf } from '@/lib/vault/wraps';

export function RecoveryCodePanel({ dataKey }: { dataKey: DataKey }) {
  const { t } = useTranslation();
  const groups = recoveryCodeGroups(recoverySecretOf(dataKey));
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
      <CopyButton text={groups.join('-')} />
    </Card>
  );
}
