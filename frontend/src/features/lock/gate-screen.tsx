import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Button } from '@/components/button';
import { HelpNow } from '@/components/help-now';
import { FailureNotice, Notice } from '@/components/notice';
import { Pool } from '@/components/pool';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { StandaloneCrisis } from '@/features/crisis/crisis-screen';
import { endSession } from '@/lib/session/lifecycle';
import { currentMember } from '@/store/session';
import { confirmOwner, FAILURES_BEFORE_PASSCODE, useLock } from './lock';

export function GateScreen() {
  const { t } = useTranslation();
  const failures = useLock((lock) => lock.failures);
  const [needsHelp, setNeedsHelp] = useState(false);
  const { mutate: unlock, data: result, error } = useMutation({ mutationFn: confirmOwner });
  useEffect(() => unlock(), [unlock]);

  // Android's back button must not move the screens underneath.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      if (needsHelp) setNeedsHelp(false);
      else BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [needsHelp]);

  if (needsHelp) return <StandaloneCrisis onClose={() => setNeedsHelp(false)} />;
  const action =
    result === 'unavailable' ? (
      <>
        <Notice message={t('lock.gate.noPasscode')} />
        <Button label={t('lock.gate.signInAgain')} onPress={() => void endSession(currentMember().userId)} />
      </>
    ) : (
      <>
        {failures > 0 && <Notice message={t('lock.notRecognised')} />}
        <FailureNotice error={error} />
        <Button
          icon="finger-print"
          label={t(failures >= FAILURES_BEFORE_PASSCODE ? 'lock.gate.usePasscode' : 'lock.gate.unlock')}
          onPress={() => unlock()}
        />
      </>
    );
  return (
    <Screen
      title={t('common.appName')}
      onBack={null}
      help={<HelpNow onPress={() => setNeedsHelp(true)} />}
      footer={action}
    >
      <View className="grow items-center justify-center gap-2">
        <Pool size={160} />
        <Text variant="title" className="text-center">
          {t('lock.gate.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('lock.gate.detail')}
        </Text>
      </View>
    </Screen>
  );
}
