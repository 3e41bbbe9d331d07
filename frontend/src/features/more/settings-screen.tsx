import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { CountryField } from '@/components/country-picker';
import { LanguageChoice } from '@/components/language-choice';
import { lazyPart } from '@/components/lazy';
import { FailureNotice } from '@/components/notice';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { LockSettings } from '@/features/lock/lock-settings';
import { ReminderSettings } from '@/features/reminders/reminder-settings';
import { changeProfile } from '@/lib/session/profile';
import { useProfile } from '@/store/session';

const AccountSection = lazyPart<object>(
  async () => (await import('@/features/account/screens')).AccountSection,
);

export function SettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const change = useMutation({ mutationFn: changeProfile });
  return (
    <Screen title={t('shell.settings.title')}>
      <Card className="gap-3">
        <Text variant="label" tone="soft">
          {t('common.language')}
        </Text>
        <LanguageChoice onChange={(language) => change.mutate({ language })} />
        <CountryField value={profile.country} onChange={(country) => change.mutate({ country })} />
        <Text variant="small" tone="muted">
          {t('shell.settings.countryHint')}
        </Text>
        <FailureNotice error={change.error} />
      </Card>
      <ReminderSettings />
      <Section title={t('data.privacy.title')}>
        <LockSettings />
        <Row icon="eye-outline" title={t('data.privacy.row')} onPress={() => router.push('/privacy')} />
        <Row
          icon="ban-outline"
          title={t('shell.settings.blocked')}
          onPress={() => router.push('/settings/blocked')}
        />
      </Section>
      <Section title={t('data.section')}>
        <Row
          icon="download-outline"
          title={t('shell.settings.import')}
          onPress={() => router.push('/import')}
        />
        <Row
          icon="share-outline"
          title={t('data.export.title')}
          onPress={() => router.push('/settings/export')}
        />
      </Section>
      <AccountSection />
    </Screen>
  );
}
