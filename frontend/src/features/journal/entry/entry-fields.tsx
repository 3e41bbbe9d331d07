import { JOURNAL_LIMITS } from '@remanso/core/journal';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/date-time-field';
import { Field, FieldError } from '@/components/field';
import { MoodPicker } from '@/components/mood-picker';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { noteLimitOf, type Entry, type EntryValues, type problemsOf } from './entry-rules';
import { HelpWhileWriting } from './help-offer';
import { TagPicker } from './tag-picker';
import type { Draft } from './use-draft';

interface EntryFieldsProps {
  entry?: Entry;
  values: Partial<EntryValues>;
  problems?: ReturnType<typeof problemsOf>;
  onChange(change: Draft): void;
}

export function EntryFields({ entry, values, problems, onChange }: EntryFieldsProps) {
  const { t } = useTranslation();
  const { score = null, tags = [], note = '', moment } = values;
  const madeAt = entry ? new Date(`${entry.fields.localDate}T${entry.fields.localTime}`) : new Date();
  const noteLimit = noteLimitOf(entry);
  return (
    <>
      <MoodPicker value={score} onPick={(score) => onChange({ score })} />
      {problems?.score && <FieldError message={t('journal.pickMood')} />}
      {entry && entry.state !== 'open' ? (
        <Notice icon="lock-closed-outline" message={t(`common.sealed.${entry.state}`)} />
      ) : (
        <Field
          multiline
          label={t('journal.note')}
          placeholder={t('journal.notePlaceholder')}
          hint={noteLimit > JOURNAL_LIMITS.note ? t('journal.longNote') : undefined}
          value={note}
          onChangeText={(note) => onChange({ note })}
          limit={noteLimit}
          error={problems?.note ? t('problems.fields.too_long') : undefined}
        />
      )}
      <HelpWhileWriting note={note === entry?.content?.note ? '' : note} />
      <TagPicker value={tags} onChange={(tags) => onChange({ tags })} />
      <Text variant="small" tone="muted">
        {t('journal.tagCount', { used: tags.length, limit: JOURNAL_LIMITS.tags })}
      </Text>
      <DateTimeField
        mode="datetime"
        label={t('journal.when')}
        value={moment ?? madeAt}
        latest={new Date()}
        onChange={(chosen) => onChange({ at: chosen.toISOString() })}
        error={problems?.moment ? t(`journal.moment.${problems.moment}`) : undefined}
      />
    </>
  );
}
