import type { MoodScore } from '@remanso/core/journal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { LeaveGuard } from '@/components/leave-guard';
import { FailureNotice, Notice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { EntryFields } from './entry-fields';
import { problemsOf, type Entry } from './entry-rules';
import { HelpAfterSaving } from './help-offer';
import { useDraft, type Draft } from './use-draft';
import { useEntryActions } from './use-entry-actions';

interface EntryFormProps {
  entry?: Entry;
  storedDraft: Draft | null;
  /** The face that was tapped to get here. */
  firstScore?: MoodScore;
}

export function EntryForm({ entry, storedDraft, firstScore }: EntryFormProps) {
  const { t } = useTranslation();
  const blank: Draft = firstScore ? { score: firstScore } : {};
  const { draft, isUnkept, change, startOver, forget } = useDraft(entry, { ...storedDraft, ...blank });
  const { save, remove } = useEntryActions(
    entry && { ...entry, version: draft.basedOn ?? entry.version },
    forget,
  );
  const [isResumed, setIsResumed] = useState(storedDraft !== null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const isDone = remove.isSuccess || save.data?.offersHelp === false;
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);
  if (save.data?.offersHelp) return <HelpAfterSaving />;

  const { score, tags = [], note = '', at } = { ...entry?.fields, ...entry?.content, ...draft };
  const values = { score, tags, note, moment: at ? new Date(at) : undefined };
  const problems = problemsOf(values, entry);
  const hasProblems = Object.values(problems).some(Boolean);
  const isBusy = save.isPending || remove.isPending || isDone;

  const submit = () => {
    setWasSubmitted(true);
    if (score && !hasProblems) save.mutate({ ...values, score });
  };
  const discardDraft = () => {
    startOver(blank);
    setIsResumed(false);
  };

  return (
    <Screen
      title={t(entry ? 'journal.editEntry' : 'journal.newEntry')}
      footer={
        <>
          <FailureNotice error={save.error ?? remove.error} />
          {wasSubmitted && hasProblems && (
            <Text variant="small" tone="problem" className="text-center">
              {t('journal.notSaved')}
            </Text>
          )}
          <Button label={t('common.save')} isBusy={isBusy} onPress={submit} />
        </>
      }
    >
      {isResumed && (
        <Notice icon="create-outline" message={t('journal.draft.resumed')}>
          <Button look="quiet" label={t('journal.draft.discard')} onPress={discardDraft} />
        </Notice>
      )}
      <EntryFields
        entry={entry}
        values={values}
        problems={wasSubmitted ? problems : undefined}
        onChange={change}
      />
      {entry && (
        <Button
          look="quiet"
          icon="trash-outline"
          label={t('journal.delete.action')}
          disabled={isBusy}
          onPress={() => remove.mutate(entry.id)}
        />
      )}
      <LeaveGuard when={isUnkept && !isDone} />
    </Screen>
  );
}
