import { JOURNAL_LIMITS, type MoodScore } from '@remanso/core/journal';
import { countCharacters } from '@remanso/core/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DateTimeField } from '@/components/date-time-field';
import { Field, FieldError } from '@/components/field';
import { LeaveGuard } from '@/components/leave-guard';
import { MoodPicker } from '@/components/mood-picker';
import { FailureNotice, Notice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import type { OpenRecord } from '@/lib/records/record-types';
import { currentMember } from '@/store/session';
import { saveEntry, type EntryValues } from './save-entry';
import { TagPicker } from './tag-picker';

export function EntryForm({ entry, firstScore }: { entry?: OpenRecord<'entry'>; firstScore?: MoodScore }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState<Partial<EntryValues>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const edit = (change: Partial<EntryValues>) => setEdits((before) => ({ ...before, ...change }));
  const {
    score = firstScore,
    tags = [],
    note = '',
    moment,
  } = { ...entry?.fields, ...entry?.content, ...edits };

  const save = useMutation({
    mutationFn: (values: EntryValues) => saveEntry(values, entry),
    onSuccess: () => showToast(t('journal.saved')),
  });
  const remove = useMutation({ mutationFn: (id: string) => currentMember().records.remove([id]) });
  const isDone = save.isSuccess || remove.isSuccess;
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  const problems = {
    score: score ? undefined : t('journal.pickMood'),
    note: countCharacters(note) > JOURNAL_LIMITS.note ? t('problems.fields.too_long') : undefined,
    moment: moment && moment > new Date() ? t('problems.fields.in_future') : undefined,
  };
  const shown = wasSubmitted ? problems : undefined;
  const submit = () => {
    setWasSubmitted(true);
    if (score && !problems.note && !problems.moment) save.mutate({ score, tags, note, moment });
  };

  return (
    <Screen
      title={t(entry ? 'journal.editEntry' : 'journal.newEntry')}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button label={t('common.save')} isBusy={save.isPending || isDone} onPress={submit} />
        </>
      }
    >
      <MoodPicker value={score ?? null} onPick={(score) => edit({ score })} />
      <FieldError message={shown?.score} />
      {entry && entry.state !== 'open' ? (
        <Notice icon="lock-closed-outline" message={t(`common.sealed.${entry.state}`)} />
      ) : (
        <Field
          multiline
          label={t('journal.note')}
          placeholder={t('journal.notePlaceholder')}
          value={note}
          onChangeText={(note) => edit({ note })}
          limit={JOURNAL_LIMITS.note}
          error={shown?.note}
        />
      )}
      <DateTimeField
        mode="datetime"
        label={t('journal.when')}
        value={
          moment ?? (entry ? new Date(`${entry.fields.localDate}T${entry.fields.localTime}`) : new Date())
        }
        latest={new Date()}
        onChange={(moment) => edit({ moment })}
        error={shown?.moment}
      />
      <TagPicker value={tags} onChange={(tags) => edit({ tags })} />
      <Text variant="small" tone="muted">
        {t('journal.tagCount', { used: tags.length, limit: JOURNAL_LIMITS.tags })}
      </Text>
      {entry && (
        <Button
          look="quiet"
          icon="trash-outline"
          label={t('journal.delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {entry && isDeleting && (
        <ConfirmSheet
          deletes
          title={t('journal.delete.action')}
          message={t('journal.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.mutate(entry.id)}
          onClose={() => setIsDeleting(false)}
        >
          <FailureNotice error={remove.error} />
        </ConfirmSheet>
      )}
      <LeaveGuard when={note !== (entry?.content?.note ?? '') && !isDone} />
    </Screen>
  );
}
