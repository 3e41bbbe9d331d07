import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { useContent } from '@/lib/content/use-content';
import { useShowsRisk } from '@/lib/use-shows-risk';
import { EmergencyCard } from './emergency-card';
import { emergencyIn } from './emergency-signs';
import { NothingHere } from './nothing-here';
import { searchOver } from './search';
import { SignalList } from './signal-list';

/** Help comes first, and does not wait for the entries to load. */
export function SearchResults({ text, onClear }: { text: string; onClear(): void }) {
  const { t } = useTranslation();
  const content = useContent('biodecoding');
  const search = useMemo(
    () => searchOver(content.data ?? [], (area) => t(`biodecoding.areas.${area}`)),
    [content.data, t],
  );
  const found = search(text);
  const emergency = emergencyIn(text);
  const showsRisk = useShowsRisk(text, 0);
  return (
    <>
      {emergency && <EmergencyCard kind={emergency} />}
      {showsRisk && <CrisisCard />}
      {found.length > 0 && (
        <Text role="status" variant="eyebrow">
          {emergency ? t('biodecoding.everydayOnly') : t('biodecoding.found', { count: found.length })}
        </Text>
      )}
      <SignalList entries={found} />
      {found.length === 0 && !emergency && !showsRisk && (
        <Loaded query={content}>
          {() => <NothingHere title={t('biodecoding.noMatch.title')} onBrowse={onClear} />}
        </Loaded>
      )}
    </>
  );
}
