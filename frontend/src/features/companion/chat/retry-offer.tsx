import type { TurnEnding } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';

/** Follows a message that got no whole reply, with the reason if the turn has just failed. */
export function RetryOffer({ ending, onRetry }: { ending?: TurnEnding; onRetry(): void }) {
  const { t } = useTranslation();
  const code = ending?.type === 'error' ? ending.code : undefined;
  return (
    <View className="flex-row flex-wrap items-center gap-2 pt-2">
      <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {code && (
        <Text role="alert" variant="small" tone="caution" className="grow basis-[11rem]">
          {t(`companion.failed.${code === 'busy' || code === 'rate_limited' ? code : 'unavailable'}`)}
        </Text>
      )}
    </View>
  );
}
