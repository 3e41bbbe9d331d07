import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { HelpNow } from '@/components/help-now';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { StandaloneCrisis } from '@/features/crisis/crisis-screen';

/** Stands outside navigation, which may be what broke, so it shows the hotlines itself. */
export function ErrorScreen({ retry }: { retry(): Promise<void> }) {
  const { t } = useTranslation();
  const [needsHelp, setNeedsHelp] = useState(false);
  if (needsHelp) return <StandaloneCrisis onClose={() => setNeedsHelp(false)} />;
  return (
    <Screen title={t('common.appName')} onBack={null} help={<HelpNow onPress={() => setNeedsHelp(true)} />}>
      <EmptyState icon="water-outline" title={t('shell.crash.title')} detail={t('shell.crash.detail')}>
        <Button icon="refresh" label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
