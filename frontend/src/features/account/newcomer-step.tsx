import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { isRefusal } from '@/lib/api/api-error';
import { ConsentFields, noConsentYet } from './consent-fields';
import { Intro } from './intro';
import { PROVIDER_NAMES, signUpWith, type Arrival } from './providers';

interface NewcomerStepProps {
  arrival: Arrival;
  /** Leads to signing in with the password of the account that has this address. */
  onLink(email: string): void;
  onBack(): void;
}

export function NewcomerStep({ arrival, onLink, onBack }: NewcomerStepProps) {
  const { t } = useTranslation();
  const provider = PROVIDER_NAMES[arrival.provider];
  const email = arrival.registeredEmail;
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.consentForm,
    initial: noConsentYet(),
    onSubmit: ({ country }) => signUpWith(arrival, country),
  });
  const isTicketSpent = isRefusal(failure, 'provider_refused') || isRefusal(failure, 'already_linked');

  const signUp = (
    <>
      <FailureNotice error={failure} />
      {isTicketSpent ? (
        <Button label={t('common.retry')} onPress={onBack} />
      ) : (
        <Button
          look={email ? 'quiet' : 'action'}
          label={t(email ? 'account.providers.createSeparate' : 'account.createAccount')}
          isBusy={isBusy}
          onPress={submit}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('account.createAccount')}
      onBack={onBack}
      footer={
        email ? <Button label={t('account.providers.signInAndLink')} onPress={() => onLink(email)} /> : signUp
      }
    >
      {email ? (
        <Intro icon="link-outline" text={t('account.providers.registered', { email, provider })} />
      ) : (
        <Intro icon="person-add-outline" text={t('account.providers.welcome', { provider })} />
      )}
      <Card className="gap-3">
        <ConsentFields control={control} />
        {email ? signUp : null}
      </Card>
    </Screen>
  );
}
