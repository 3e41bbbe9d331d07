import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { WaitingCounts } from '@remanso/core/contracts';
import { useQuery } from '@tanstack/react-query';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { ChipChoice } from '@/components/chip';
import { EndlessList } from '@/components/endless-list';
import { OfflineNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { StaffOnly } from '@/components/staff-only';
import { EmptyState } from '@/components/states';
import { usePages } from '@/features/community/use-pages';
import { refreshCommunity } from '@/features/community/use-posts';
import { api } from '@/lib/api/client';
import { CompanionReportCard } from './companion-report-card';
import { HistoryCard } from './history-card';
import { QueueCard } from './queue-card';
import { RulingHost } from './ruling';
import { SuspensionCard } from './suspension-card';

const SECTIONS = ['queue', 'companion', 'suspensions', 'history'] as const;
type Section = (typeof SECTIONS)[number];

const useWaitingCounts = (): Partial<Record<Section, number>> | undefined =>
  useQuery({
    queryKey: ['community', 'moderation', 'waiting'],
    queryFn: () => api.get<WaitingCounts>('/moderation/waiting'),
    staleTime: 0,
    refetchInterval: 30_000,
  }).data;

interface SectionListProps<Item> {
  section: Section;
  path?: string;
  Card: ComponentType<{ item: Item }>;
}

function SectionList<Item extends { id: string }>({ section, path = section, Card }: SectionListProps<Item>) {
  const { t } = useTranslation();
  const { query, refresh } = usePages<Item>({
    queryKey: ['community', 'moderation', section],
    path: `/moderation/${path}`,
  });
  const empty = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t(`moderation.empty.${section}.title`)}
      detail={t(`moderation.empty.${section}.detail`)}
    />
  );
  return (
    <EndlessList query={query} onRefresh={refresh} empty={empty}>
      {(item) => <Card item={item} />}
    </EndlessList>
  );
}

function Desk() {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('queue');
  const waiting = useWaitingCounts();
  const labelOf = (option: Section) => {
    const name = t(`moderation.sections.${option}`);
    const count = waiting?.[option];
    return count ? `${name} · ${count}${count < COMMUNITY_LIMITS.countedUpTo ? '' : '+'}` : name;
  };
  return (
    <Screen isWide title={t('shell.places.moderation.title')} scrolls={false}>
      <View className="gap-3 pb-3">
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <ChipChoice<Section>
              scrolls
              label={t('community.mine.show')}
              options={SECTIONS}
              labelOf={labelOf}
              value={section}
              onChange={setSection}
            />
          </View>
          <IconButton
            icon="refresh"
            label={t('community.feed.refresh')}
            onPress={() => void refreshCommunity()}
          />
        </View>
        <OfflineNotice />
      </View>
      <RulingHost>
        {section === 'queue' && <SectionList section={section} Card={QueueCard} />}
        {section === 'companion' && (
          <SectionList section={section} path="companion-reports" Card={CompanionReportCard} />
        )}
        {section === 'suspensions' && <SectionList section={section} Card={SuspensionCard} />}
        {section === 'history' && <SectionList section={section} Card={HistoryCard} />}
      </RulingHost>
    </Screen>
  );
}

export function ModerationScreen() {
  return (
    <StaffOnly role="moderator">
      <Desk />
    </StaffOnly>
  );
}
