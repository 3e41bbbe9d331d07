import type { Difference } from '@remanso/core/differences';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { DifferenceList } from '../history/difference-list';
import { wordPath } from '../wording';

export interface Conflict {
  theirChanges: Difference[];
  /** The fields that both admins changed. */
  overlaps: string[];
  onSettle(keepsMine: boolean): void;
  onClose(): void;
}

export function ConflictSheet({ theirChanges, overlaps, onSettle, onClose }: Conflict) {
  const { t } = useTranslation();
  const fields = overlaps.map((path) => wordPath(t, path)).join(' · ');
  return (
    <Sheet title={t('admin.conflict.title')} onClose={onClose}>
      <Text tone="soft">{t('admin.conflict.message')}</Text>
      <DifferenceList differences={theirChanges} />
      {overlaps.length > 0 && (
        <Notice tone="caution" icon="git-merge-outline" message={t('admin.conflict.overlap', { fields })} />
      )}
      <Button label={t('admin.conflict.combine')} onPress={() => onSettle(true)} />
      <Button look="quiet" label={t('admin.conflict.takeTheirs')} onPress={() => onSettle(false)} />
    </Sheet>
  );
}
