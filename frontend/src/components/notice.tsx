import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureKey } from '@/i18n/failures';
import { useIsOnline } from '@/store/connection';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** An action that goes with the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'soft',
  children,
}: NoticeProps) {
  const isProblem = tone === 'problem';
  useAnnouncement(isProblem && message);
  return (
    <View className="gap-2 rounded-control bg-raised-2 p-3">
      <View
        role={isProblem ? 'alert' : 'status'}
        aria-live={isProblem ? undefined : 'polite'}
        className="flex-row gap-2"
      >
        <Icon name={icon} tone={tone} />
        <Text variant="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Any failure, in the member's words. Draws nothing without one. */
export function FailureNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Notice tone="problem" icon="alert-circle-outline" message={t(failureKey(error))} /> : null;
}

export function OfflineNotice() {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice icon="cloud-offline-outline" message={t('common.offline')} />;
}
