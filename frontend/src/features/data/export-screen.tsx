import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FailureNotice, Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { whenUncovered } from '@/features/lock/lock';
import { api } from '@/lib/api/client';
import { localDateOf } from '@/lib/dates';
import { services } from '@/lib/services';
import { currentMember, useProfile } from '@/store/session';
import { buildExport } from './build-export';

function useExport() {
  const profile = useProfile();
  const [done, setDone] = useState(0);
  const exporting = useMutation({
    async mutationFn() {
      const { sync, records } = currentMember();
      setDone(0);
      const [isSynced, community] = await Promise.all([
        sync.now(),
        api.get('/community/export').catch(() => null),
      ]);
      const { text, missing } = await buildExport(records, { profile, community }, setDone);
      // A long export can end after the app has locked, or its session has ended.
      await whenUncovered();
      if (currentMember().records !== records) throw new Error('The member has signed out.');
      await services().files.share(`remanso-${localDateOf(new Date())}.json`, text);
      return { missing, reachedServer: isSynced && community !== null };
    },
  });
  return { ...exporting, done };
}

export function ExportScreen() {
  const { t } = useTranslation();
  const { mutate, isPending, done, data: result, error } = useExport();
  const footer = (
    <>
      {isPending && <ProgressBar label={t('data.export.progress')} done={done} />}
      <FailureNotice error={error} />
      <Button
        icon="share-outline"
        label={t('data.export.action')}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
  return (
    <Screen title={t('data.export.title')} footer={footer}>
      <EmptyState
        icon="document-text-outline"
        title={t('data.export.heading')}
        detail={t('data.export.detail')}
      />
      {result ? (
        <Notice tone="calm" icon="checkmark-circle-outline" message={t('data.export.ready')} />
      ) : (
        <Notice icon="lock-open-outline" message={t('data.export.unsealed')} />
      )}
      {result?.reachedServer === false && (
        <Notice tone="caution" icon="cloud-offline-outline" message={t('data.export.offline')} />
      )}
      {result && result.missing > 0 && (
        <Notice
          tone="caution"
          icon="lock-closed-outline"
          message={t('data.export.missing', { count: result.missing })}
        />
      )}
    </Screen>
  );
}
