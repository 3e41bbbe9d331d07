import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DateTimeField } from '@/components/date-time-field';
import { FailureNotice } from '@/components/notice';
import { Switch } from '@/components/toggles';
import { localTimeOf } from '@/lib/dates';
import { services } from '@/lib/services';
import { changeProfile } from '@/lib/session/profile';
import { useProfile } from '@/store/session';
import { useNotifyPermission } from './use-notify-permission';

/** A day with no daylight-saving change, so that every time of day exists on it. */
const ANY_DAY = '2024-01-10';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { reminderOn, reminderTime } = useProfile();
  const permission = useNotifyPermission();
  const setTime = useMutation({ mutationFn: (reminderTime: string) => changeProfile({ reminderTime }) });
  const turn = useMutation({
    async mutationFn(isWanted: boolean) {
      // The wish is kept through a refusal, so that reminders start once the system allows them.
      await changeProfile({ reminderOn: isWanted });
      return isWanted ? services().notifier.requestPermission() : undefined;
    },
    onSettled: () => permission.refetch(),
  });

  const state = permission.data === 'undecided' && turn.data === 'denied' ? 'denied' : permission.data;
  const isOn = reminderOn && state === 'granted';
  return (
    <Card className="gap-3">
      <Switch
        label={t('reminders.toggle')}
        detail={t(state === 'denied' || state === 'needsPhone' ? `reminders.${state}` : 'reminders.detail')}
        isOn={isOn}
        disabled={!state || state === 'needsPhone'}
        onChange={(isWanted) => turn.mutate(isWanted)}
      />
      {state === 'denied' && (
        <Button
          look="quiet"
          icon="open-outline"
          label={t('reminders.enable')}
          onPress={() => void services().notifier.openSettings()}
        />
      )}
      {isOn && (
        <DateTimeField
          mode="time"
          label={t('reminders.time')}
          value={new Date(`${ANY_DAY}T${reminderTime}:00`)}
          onChange={(moment) => setTime.mutate(localTimeOf(moment))}
        />
      )}
      <FailureNotice error={turn.error ?? setTime.error} />
    </Card>
  );
}
