import type { Difference } from '@remanso/core/differences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useLanguage } from '@/store/settings';
import { wordPath, wordValue } from '../wording';

const SHOWN_AT_FIRST = 4;
const SIDES = ['before', 'after'] as const;

function DifferenceRow({ difference }: { difference: Difference }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="gap-1 rounded-control bg-raised-1 p-3 md:flex-row md:gap-4">
      <Text variant="label" className="md:flex-1">
        {wordPath(t, difference.path)}
      </Text>
      {SIDES.map((side) => (
        <View key={side} className="md:flex-1">
          <Text variant="tiny" tone="muted">
            {t(`admin.history.${side}`)}
          </Text>
          <Text selectable variant="small" tone={side === 'after' ? 'calm' : 'soft'}>
            {difference[side] === null ? '—' : wordValue(t, language, difference.path, difference[side])}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DifferenceList({ differences }: { differences: Difference[] }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // A day's number only repeats its place in the list.
  const all = differences.filter(({ path }) => !path.endsWith('.day'));
  const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((difference) => (
        <DifferenceRow key={difference.path} difference={difference} />
      ))}
      {shown.length < all.length && (
        <Button
          look="plain"
          label={t('admin.history.showAll', { total: all.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
