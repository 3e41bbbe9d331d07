import { firstLinesFor } from '@remanso/core/hotlines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { openCrisis } from '@/components/help-now';
import { Text } from '@/components/text';
import { useDial } from '@/features/crisis/use-dial';
import { useHotlines } from '@/lib/content/use-hotlines';
import { useSettings } from '@/store/settings';
import type { Emergency } from './emergency-signs';

export function EmergencyCard({ kind }: { kind: Emergency }) {
  const { t } = useTranslation();
  const { country, language } = useSettings();
  const { emergency } = firstLinesFor(useHotlines(), country, language);
  const { dial, fallback } = useDial();
  return (
    <View role="alert" className="gap-2 rounded-card border border-help-soft bg-card p-4">
      <Text variant="heading">{t(`biodecoding.emergency.titles.${kind}`)}</Text>
      {/* The button comes before the advice, so that it shows above an open keyboard. */}
      {emergency ? (
        <Button
          look="red"
          icon="call"
          label={t('biodecoding.emergency.call', { phone: emergency.phone })}
          onPress={() => dial(emergency)}
        />
      ) : (
        <Button look="red" icon="call" label={t('biodecoding.emergency.findNumber')} onPress={openCrisis} />
      )}
      <Text>{t('biodecoding.emergency.detail')}</Text>
      <Text tone="soft">{t(`biodecoding.emergency.advice.${kind}`)}</Text>
      {fallback}
    </View>
  );
}
