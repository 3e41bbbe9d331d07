import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FailureNotice, Notice } from '@/components/notice';
import { Switch } from '@/components/toggles';
import { services } from '@/lib/services';
import { useDeviceQuery } from '@/lib/use-device-query';
import { turnLock, useLock } from './lock';

export function LockSettings() {
  const { t } = useTranslation();
  const { isOn, failures } = useLock();
  const biometrics = useDeviceQuery('security', () => services().biometrics.security()).data?.biometrics;
  const turn = useMutation({ mutationFn: turnLock });
  return (
    <Card className="gap-2">
      <Switch
        label={t('lock.toggle')}
        detail={t(`lock.states.${biometrics ?? 'ready'}`)}
        isOn={isOn}
        disabled={!isOn && biometrics !== 'ready'}
        onChange={(wanted) => turn.mutate(wanted)}
      />
      {turn.data === false && failures > 0 && <Notice message={t('lock.notRecognised')} />}
      <FailureNotice error={turn.error} />
    </Card>
  );
}
