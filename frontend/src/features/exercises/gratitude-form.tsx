import type { MoodScore } from '@remanso/core/journal';
import { countCharacters } from '@remanso/core/text';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Field, FieldError } from '@/components/field';
import { LeaveGuard } from '@/components/leave-guard';
import { MoodPicker } from '@/components/mood-picker';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { HelpWhileWriting } from '@/features/journal/entry/help-offer';
import { saveEntry } from '@/features/journal/save-entry';

const LINES = ['first', 'second', 'third'] as const;
/** Three of these fit in one journal note. */
const LINE_LIMIT = 900;

const isTooLong = (line: string) => countCharacters(line) > LINE_LIMIT;

export function GratitudeForm({ title, onSaved }: { title: string; onSaved(note: string): void }) {
  const { t } = useTranslation();
  const [lines, setLines] = useState({ first: '', second: '', third: '' });
  const [score, setScore] = useState<MoodScore | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // Three are asked for and one is accepted: on a bad day, one may be all there is.
  const written = LINES.map((name) => lines[name].trim()).filter(Boolean);
  const note = written.join('\n');

  const save = useMutation({
    mutationFn: (entry: { score: MoodScore; note: string }) => saveEntry({ ...entry, tags: ['grateful'] }),
    onSuccess: (_, entry) => onSaved(entry.note),
  });
  const submit = () => {
    setWasSubmitted(true);
    if (score && note && !written.some(isTooLong)) save.mutate({ score, note });
  };
  const problemOf = (name: (typeof LINES)[number]) => {
    if (isTooLong(lines[name])) return t('problems.fields.too_long');
    if (wasSubmitted && !note && name === 'first') return t('exercises.gratitude.writeOne');
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldError message={wasSubmitted && !score ? t('exercises.gratitude.pickMood') : undefined} />
          <FailureNotice error={save.error} />
          <Button label={t('exercises.gratitude.save')} isBusy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Text role="heading" aria-level={2} variant="heading">
        {t('exercises.gratitude.question')}
      </Text>
      {LINES.map((name) => (
        <Field
          key={name}
          autoComplete="off"
          label={t(`exercises.gratitude.lines.${name}`)}
          value={lines[name]}
          onChangeText={(line) => setLines({ ...lines, [name]: line })}
          limit={isTooLong(lines[name]) ? LINE_LIMIT : undefined}
          error={problemOf(name)}
        />
      ))}
      <HelpWhileWriting note={note} />
      <Text variant="label" tone="soft">
        {t('common.howAreYou')}
      </Text>
      <MoodPicker value={score} onPick={setScore} />
      <LeaveGuard when={note !== ''} />
    </Screen>
  );
}
