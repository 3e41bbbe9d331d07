import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { CountryField } from '@/components/country-picker';
import { LanguageChoice } from '@/components/language-choice';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SignOutButton } from '@/features/account/sign-out-button';
import { changeProfile } from '@/lib/session/profile';
import { useProfile } from '@/store/session';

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
      <SignOutButton />
    </Screen>
  );
}
