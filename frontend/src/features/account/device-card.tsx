import type { Device } from '@remanso/core/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { FailureNotice, Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { api } from '@/lib/api/client';
import { formatMoment } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { useLanguage } from '@/store/settings';
import { useGuardedAction } from './use-guarded-action';
import { useKeyStatus } from './use-key-status';

const ROUTES = { signOut: 'sign-out', erase: 'erase' };
type Order = keyof typeof ROUTES;
const ORDERS: Record<Device['state'], Order[]> = {
  current: [],
  signedIn: ['signOut', 'erase'],
  signedOut: ['erase'],
};

export function DeviceCard({ device, onSettled }: { device: Device; onSettled(): unknown }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLockedKeys = useKeyStatus().data?.hasLockedKeys;
  const [asked, setAsked] = useState<Order>();
  const action = useGuardedAction({
    mutationFn: (order: Order) => api.post(`/devices/${device.id}/${ROUTES[order]}`),
    onMutate: () => setAsked(undefined),
    onSuccess: (_, order) => showToast(t(`account.devices.${order}.done`)),
    onSettled,
  });
  const name = joinFacts(t(`account.devices.kinds.${device.kind}`), device.name);
  const when = (instant: string) => ({ when: formatMoment(language, 'dateAndTime', new Date(instant)) });
  const orders = ORDERS[device.state];

  return (
    <Card role="group" aria-label={name} className="gap-3">
      <View className="flex-row gap-3">
        <IconTile tone="accent" name={device.kind === 'app' ? 'phone-portrait-outline' : 'globe-outline'} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{name}</Text>
          {device.state === 'current' ? (
            <Badge tone="calm" label={t('account.devices.current')} />
          ) : (
            <Text variant="small" tone="muted">
              {t('account.devices.lastSeen', when(device.lastSeenAt))}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {device.state === 'signedOut'
              ? t('account.devices.signedOut')
              : t('account.devices.since', when(device.signedInAt))}
          </Text>
        </View>
      </View>
      <FailureNotice error={action.failure} />
      {orders.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {orders.map((order) => (
            <Button
              key={order}
              look="quiet"
              label={t(`account.devices.${order}.action`)}
              disabled={action.isBusy}
              isBusy={action.isBusy && action.input === order}
              onPress={() => setAsked(order)}
              className="max-w-full grow"
            />
          ))}
        </View>
      )}
      {asked && (
        <ConfirmSheet
          title={name}
          message={t(`account.devices.${asked}.effect`)}
          confirmLabel={t(`account.devices.${asked}.action`)}
          deletes={asked === 'erase'}
          onConfirm={() => action.run(asked)}
          onClose={() => setAsked(undefined)}
        >
          {asked === 'erase' && hasLockedKeys && (
            <Notice tone="caution" icon="warning-outline" message={t('account.devices.mayHoldOnlyKey')} />
          )}
        </ConfirmSheet>
      )}
      {action.confirmation}
    </Card>
  );
}
