import { services } from '@/lib/services';
import { useDeviceQuery } from '@/lib/use-device-query';

export const useNotifyPermission = () =>
  useDeviceQuery('notify-permission', () => services().notifier.permission());
