import type { ContentKind } from '@remanso/core/content';
import type { AuditEntry } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { useReadContent } from '@/components/translated';
import { formatMoment } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { restoreItem } from '../admin-api';
import { DifferenceList } from './difference-list';

function RestoreButton({ kind, id }: { kind: ContentKind; id: string }) {
  const { t } = useTranslation();
  const restore = useMutation({ mutationFn: () => restoreItem(kind, id) });
  return (
    <>
      <FailureNotice error={restore.error} />
      <Button
        look="quiet"
        icon="arrow-undo-outline"
        label={t('admin.history.restore')}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
        className="self-start"
      />
    </>
  );
}

export function ChangeCard({ entry, canRestore }: { entry: AuditEntry; canRestore: boolean }) {
  const { t } = useTranslation();
  const read = useReadContent();
  const { subject, action, itemId, title, by } = entry;
  const what = t(subject === 'staff' ? 'admin.staff.title' : `admin.kinds.${subject}.one`);
  const when = formatMoment(useLanguage(), 'dateAndTime', new Date(entry.at));
  const deleted = t('admin.history.deletedAccount');
  return (
    <Card className="gap-2">
      <View>
        <Text variant="eyebrow">{`${what} · ${t(`admin.history.actions.${action}`)}`}</Text>
        <Text variant="strong">{title ? read(title) : deleted}</Text>
        <Text variant="small" tone="muted">
          {action === 'promotedByOperator' ? when : `${by ?? deleted} · ${when}`}
        </Text>
      </View>
      <DifferenceList differences={entry.differences} />
      {canRestore && subject !== 'staff' && itemId !== null && <RestoreButton kind={subject} id={itemId} />}
    </Card>
  );
}
