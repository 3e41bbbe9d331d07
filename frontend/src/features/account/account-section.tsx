import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { useProfile } from '@/store/session';
import { PROVIDER_NAMES, useOfferedProviders } from './providers';
import { SignOutButton } from './sign-out-button';
import { useKeyStatus } from './use-key-status';

export function AccountSection() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const status = useKeyStatus().data;
  const providers = useOfferedProviders().data;
  return (
    <Section title={t('account.title')}>
      {status?.hasLockedKeys && (
        <Row
          icon="lock-closed-outline"
          title={t('recovery.locked.title')}
          detail={t('recovery.locked.detail')}
          onPress={() => router.push('/settings/locked-notes')}
        />
      )}
      <Row icon="key-outline" title={t('recovery.title')} onPress={() => router.push('/settings/recovery')}>
        {status?.savedIds.length === 0 && <Badge tone="caution" label={t('recovery.notSaved')} />}
      </Row>
      {email ? (
        <Row
          icon="keypad-outline"
          title={t('account.change.title')}
          detail={email}
          onPress={() => router.push('/settings/password')}
        />
      ) : null}
      {providers?.length !== 0 && (
        <Row
          icon="link-outline"
          title={t('account.providers.title')}
          detail={providers?.map((provider) => PROVIDER_NAMES[provider]).join(' · ')}
          onPress={() => router.push('/settings/linked')}
        />
      )}
      <Row
        icon="phone-portrait-outline"
        title={t('account.devices.title')}
        onPress={() => router.push('/settings/devices')}
      />
      <SignOutButton />
      <Button
        look="plain"
        icon="trash-outline"
        label={t('account.deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </Section>
  );
}
