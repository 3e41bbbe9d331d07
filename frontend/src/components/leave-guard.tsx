import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './sheet';
import { useUnloadWarning } from './use-unload-warning';

/** Asks before a back button or gesture throws away unsaved work. */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useUnloadWarning(when);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      deletes
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
