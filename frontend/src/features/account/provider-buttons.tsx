import type { Provider } from '@remanso/core/account';
import type { ProviderTicket } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { services } from '@/lib/services';
import { askProvider, PROVIDER_NAMES } from './providers';

interface ProviderButtonsProps {
  providers: Provider[];
  onTicket(ticket: ProviderTicket, provider: Provider): Promise<unknown>;
}

export function ProviderButtons({ providers, onTicket }: ProviderButtonsProps) {
  const { t } = useTranslation();
  const { nativeApple } = services().identity;
  const ask = useMutation({
    async mutationFn(provider: Provider) {
      const ticket = await askProvider(provider);
      if (ticket) await onTicket(ticket, provider);
    },
  });
  const press = (provider: Provider) => () => {
    if (!ask.isPending) ask.mutate(provider);
  };

  return (
    <>
      <FailureNotice error={ask.error} />
      {providers.map((provider) =>
        provider === 'apple' && nativeApple ? (
          <nativeApple.Button key={provider} onPress={press(provider)} />
        ) : (
          <Button
            key={provider}
            look="quiet"
            icon={provider === 'apple' ? 'logo-apple' : 'logo-google'}
            label={t('account.providers.continue', { provider: PROVIDER_NAMES[provider] })}
            isBusy={ask.isPending && ask.variables === provider}
            disabled={ask.isPending}
            onPress={press(provider)}
          />
        ),
      )}
    </>
  );
}
