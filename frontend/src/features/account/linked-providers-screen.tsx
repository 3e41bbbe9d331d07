import { PROVIDERS, type Provider } from '@remanso/core/account';
import type { LinkedProvider } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { api } from '@/lib/api/client';
import { useProfile } from '@/store/session';
import { Intro } from './intro';
import { ProviderButtons } from './provider-buttons';
import { linkProvider, PROVIDER_NAMES, useLinkedProviders, useOfferedProviders } from './providers';
import { useGuardedAction } from './use-guarded-action';

interface ProviderCardProps {
  provider: Provider;
  linked?: LinkedProvider;
  isOnlyWayIn: boolean;
  onSettled(): unknown;
}

function ProviderCard({ provider, linked, isOnlyWayIn, onSettled }: ProviderCardProps) {
  const { t } = useTranslation();
  const name = PROVIDER_NAMES[provider];
  const action = useGuardedAction({ mutationFn: (step: () => Promise<void>) => step(), onSettled });
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        {linked ? (
          <Badge icon="checkmark-circle-outline" tone="calm" label={t('account.providers.isLinked')} />
        ) : (
          <Badge label={t('account.providers.isNotLinked')} />
        )}
      </View>
      {linked?.email ? <Text tone="soft">{linked.email}</Text> : null}
      <FailureNotice error={action.failure} />
      {!linked && (
        <ProviderButtons
          providers={[provider]}
          onTicket={async (ticket) => action.run(() => linkProvider(ticket))}
        />
      )}
      {linked && isOnlyWayIn && (
        <Text variant="small" tone="muted">
          {t('account.refusals.last_way_in')}
        </Text>
      )}
      {linked && !isOnlyWayIn && (
        <Button
          look="quiet"
          label={t('account.providers.unlink', { provider: name })}
          isBusy={action.isBusy}
          onPress={() => action.run(() => api.delete(`/account/providers/${provider}`))}
        />
      )}
      {action.confirmation}
    </Card>
  );
}

export function LinkedProvidersScreen() {
  const { t } = useTranslation();
  const hasPassword = useProfile().email !== null;
  const offered = useOfferedProviders().data ?? [];
  const query = useLinkedProviders();
  return (
    <Screen title={t('account.providers.title')}>
      <Intro icon="link-outline" text={t('account.providers.intro')} />
      <Loaded query={query}>
        {(links) =>
          PROVIDERS.map((provider) => ({
            provider,
            linked: links.find((link) => link.provider === provider),
          }))
            .filter(({ provider, linked }) => linked || offered.includes(provider))
            .map((card) => (
              <ProviderCard
                key={card.provider}
                {...card}
                isOnlyWayIn={!hasPassword && links.length === 1}
                onSettled={() => query.refetch()}
              />
            ))
        }
      </Loaded>
    </Screen>
  );
}
