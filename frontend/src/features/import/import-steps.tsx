import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { Preview } from './preview';
import type { Reading } from './readers/reading';
import type { MoodMapping } from './store-entries';
import { useStoring } from './use-import';

function Progress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('journalImport.title')}>
      <EmptyState
        icon="download-outline"
        title={t('journalImport.storing')}
        detail={t('journalImport.progress', { done, total })}
      >
        <ProgressBar label={t('journalImport.storing')} done={done / total} />
      </EmptyState>
    </Screen>
  );
}

function Outcome({ added, known }: { added: number; known: number }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('journalImport.title')}
      footer={<Button label={t('journalImport.openJournal')} onPress={() => router.dismissTo('/journal')} />}
    >
      <EmptyState
        icon="checkmark"
        title={added > 0 ? t('journalImport.added', { count: added }) : t('journalImport.nothingNew')}
        detail={known > 0 ? t('journalImport.known', { count: known }) : undefined}
      />
    </Screen>
  );
}

/** From a file that has been read to a filled journal: the preview, the progress and the outcome. */
export function ImportSteps({ reading, onChooseAnother }: { reading: Reading; onChooseAnother(): void }) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState<MoodMapping>(new Map());
  const { start, isStoring, done, added, error } = useStoring(reading.entries);
  const count = reading.entries.length;
  const unplaced = reading.unknownMoods.length - mapping.size;

  if (added !== undefined) return <Outcome added={added} known={count - added} />;
  if (isStoring) return <Progress done={done} total={count} />;
  return (
    <Screen
      title={t('journalImport.title')}
      scrolls={false}
      onBack={onChooseAnother}
      footer={
        <>
          {error && (
            <Notice tone="problem" icon="alert-circle-outline" message={t('journalImport.stopped')} />
          )}
          {unplaced > 0 && (
            <Text variant="small" tone="soft" className="text-center">
              {t('journalImport.moods.left', { count: unplaced })}
            </Text>
          )}
          {count > 0 ? (
            <Button
              label={t('journalImport.start', { count })}
              disabled={unplaced > 0}
              onPress={() => start(mapping)}
            />
          ) : (
            <Button label={t('journalImport.chooseAnother')} onPress={onChooseAnother} />
          )}
        </>
      }
    >
      <Preview reading={reading} mapping={mapping} onMap={setMapping} />
    </Screen>
  );
}
