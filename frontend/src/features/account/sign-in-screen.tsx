import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice, Notice } from '@/components/notice';
import { Pool } from '@/components/pool';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { readLeftBehind } from '@/lib/session/left-behind';
import { changeSettings } from '@/store/settings';
import { INPUT_KINDS } from './input-kinds';
import { NewcomerStep } from './newcomer-step';
import { ProviderButtons } from './provider-buttons';
import { linkProvider, PROVIDER_NAMES, signInWith, useOfferedProviders, type Arrival } from './providers';
import { signIn } from './sign-in';
import { usePasswordKeys } from './use-password-keys';

const useHasJournalWaiting = () =>
  useQuery({
    queryKey: ['left-behind'],
    queryFn: async () => Object.keys(await readLeftBehind()).length > 0,
    gcTime: 0,
  }).data;

export function SignInScreen() {
  const { t } = useTranslation();
  const { derive, progress } = usePasswordKeys();
  const providers = useOfferedProviders().data ?? [];
  const hasJournalWaiting = useHasJournalWaiting();
  const [arrival, setArrival] = useState<Arrival>();
  const [toLink, setToLink] = useState<Arrival>();

  async function link(waiting: Arrival) {
    const provider = PROVIDER_NAMES[waiting.provider];
    await linkProvider(waiting).then(
      () => showToast(t('account.providers.linked', { provider })),
      () => showToast(t('account.providers.notLinked', { provider })),
    );
  }

  const { control, submit, setValue, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.signInForm,
    initial: { email: '', password: '' },
    async onSubmit({ email, password }) {
      await signIn({ email, password: await derive(email, password) });
      if (toLink?.registeredEmail === email) await link(toLink);
    },
  });

  if (arrival) {
    const signInToLink = (email: string) => {
      setValue('email', email);
      setToLink(arrival);
      setArrival(undefined);
    };
    return <NewcomerStep arrival={arrival} onLink={signInToLink} onBack={() => setArrival(undefined)} />;
  }

  const notice = toLink
    ? t('account.providers.linkNext', { provider: PROVIDER_NAMES[toLink.provider] })
    : hasJournalWaiting && t('account.wasSignedOut');
  return (
    <Screen title={t('account.signIn')} onBack={() => void changeSettings({ hasAcceptedDisclaimer: false })}>
      {notice ? <Notice message={notice} /> : <Pool size={64} />}
      <Card className="gap-3">
        <FormField control={control} name="email" label={t('account.email')} {...INPUT_KINDS.email} />
        <FormField
          control={control}
          name="password"
          label={t('account.password')}
          onSubmitEditing={submit}
          {...INPUT_KINDS.password}
        />
        {progress}
        <FailureNotice error={failure} />
        <Button label={t('account.signIn')} isBusy={isBusy} onPress={submit} />
      </Card>
      <View className="flex-row flex-wrap justify-around">
        <Button
          look="plain"
          label={t('account.createAccount')}
          onPress={() => router.push('/sign-up')}
          className="-mx-3"
        />
        <Button
          look="plain"
          label={t('account.reset.title')}
          onPress={() => router.push('/reset-password')}
          className="-mx-3"
        />
      </View>
      <ProviderButtons
        providers={providers}
        onTicket={async (ticket, provider) => setArrival(await signInWith(provider, ticket))}
      />
    </Screen>
  );
}
