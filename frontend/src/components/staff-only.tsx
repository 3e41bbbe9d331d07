import { hasRole, type Role } from '@remanso/core/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/store/session';
import { Button } from './button';
import { goHome, Screen } from './screen';
import { EmptyState } from './states';

/** Wraps a staff screen, so that a lower role gets an explanation. The server does its own check on each call. */
export function StaffOnly({ role, children }: { role: Exclude<Role, 'member'>; children: ReactNode }) {
  const { t } = useTranslation();
  if (hasRole(useProfile().role, role)) return children;
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('moderation.staffOnly.title')}
        detail={t(`moderation.staffOnly.${role}`)}
      >
        <Button look="quiet" label={t('shell.notFound.home')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
