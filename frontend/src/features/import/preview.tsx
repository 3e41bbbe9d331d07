import { JOURNAL_LIMITS } from '@remanso/core/journal';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Card } from '@/components/card';
import { MoodPicker } from '@/components/mood-picker';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import type { LeftOut, Reading, SkippedRow } from './readers/reading';
import type { MoodMapping } from './store-entries';

interface PreviewProps {
  reading: Reading;
  mapping: MoodMapping;
  onMap(mapping: MoodMapping): void;
}

function Summary({ reading: { app, entries } }: { reading: Reading }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const days = useMemo(() => [...new Set(entries.map((entry) => entry.localDate))].sort(), [entries]);
  const [first, last] = [days[0], days.at(-1)].map((day) => day && formatLocal(language, 'date', day));
  return (
    <Card className="gap-1">
      <Text variant="eyebrow">{t(`journalImport.apps.${app}.name`)}</Text>
      <Text role="heading" aria-level={2} variant="title">
        {t('journalImport.entries', { count: entries.length })}
      </Text>
      {first ? (
        <Text tone="soft">{first === last ? first : t('journalImport.range', { first, last })}</Text>
      ) : null}
      {app !== 'remanso' && (
        <Text variant="small" tone="muted">
          {t('journalImport.activitiesKept')}
        </Text>
      )}
    </Card>
  );
}

function LeftOutNotices({ columns = [], otherRecords = 0, lockedNotes = 0 }: LeftOut) {
  const { t } = useTranslation();
  return (
    <>
      {columns.length > 0 && (
        <Notice message={t('journalImport.leftOut.columns', { names: columns.join(' · ') })} />
      )}
      {otherRecords > 0 && <Notice message={t('journalImport.leftOut.otherRecords')} />}
      {lockedNotes > 0 && <Notice message={t('journalImport.leftOut.lockedNotes', { count: lockedNotes })} />}
    </>
  );
}

function MoodQuestions({ reading, mapping, onMap }: PreviewProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('journalImport.moods.title')}>
      {reading.unknownMoods.map(({ name, count }) => (
        <View key={name} role="group" aria-label={name} className="gap-1.5">
          <Text variant="strong">
            {name}
            <Text variant="small" tone="muted">{` · ${t('journalImport.entries', { count })}`}</Text>
          </Text>
          <MoodPicker
            value={mapping.get(name) ?? null}
            onPick={(score) => onMap(new Map(mapping).set(name, score))}
          />
        </View>
      ))}
    </Section>
  );
}

function Skipped({ row: { number, problem, excerpt } }: { row: SkippedRow }) {
  const { t } = useTranslation();
  const reason = t(`journalImport.skipped.${problem}`, { limit: JOURNAL_LIMITS.importedNote });
  return (
    <View className="gap-0.5 rounded-control bg-raised-2 p-3">
      <Text variant="label" tone="caution">
        {t('journalImport.skipped.row', { number, reason })}
      </Text>
      <Text variant="small" tone="muted">
        {excerpt}
      </Text>
    </View>
  );
}

/** What an import would bring in, what it needs to know first, and everything that it would leave behind. */
export function Preview(props: PreviewProps) {
  const { t } = useTranslation();
  const { skipped, unknownMoods, leftOut } = props.reading;
  return (
    <FlatList
      tabIndex={0}
      data={skipped}
      keyExtractor={(row) => String(row.number)}
      renderItem={({ item }) => <Skipped row={item} />}
      contentContainerClassName="gap-2"
      ListHeaderComponent={
        <View className="gap-3">
          <Summary reading={props.reading} />
          <LeftOutNotices {...leftOut} />
          {skipped.length > 0 && (
            <Notice
              tone="caution"
              icon="alert-circle-outline"
              message={t('journalImport.skipped.count', { count: skipped.length })}
            />
          )}
          {unknownMoods.length > 0 && <MoodQuestions {...props} />}
          {skipped.length > 0 && <Section title={t('journalImport.skipped.title')}>{null}</Section>}
        </View>
      }
    />
  );
}
