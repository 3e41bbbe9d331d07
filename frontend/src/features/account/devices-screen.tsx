import type { Device } from '@remanso/core/contracts';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { api } from '@/lib/api/client';
import { DeviceCard } from './device-card';

const useDevices = () =>
  useQuery({
    queryKey: ['devices'],
    queryFn: () => api.get<Device[]>('/devices'),
    staleTime: 0,
    select: (devices) =>
      [...devices].sort((a, b) => Number(b.state === 'current') - Number(a.state === 'current')),
  });

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  return (
    <Screen title={t('account.devices.title')}>
      <Text tone="soft">{t('account.devices.intro')}</Text>
      <Loaded query={query}>
        {(devices) =>
          devices.map((device) => (
            <DeviceCard key={device.id} device={device} onSettled={() => query.refetch()} />
          ))
        }
      </Loaded>
    </Screen>
  );
}
