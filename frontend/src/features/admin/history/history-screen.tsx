import { CONTENT_KINDS } from '@remanso/core/content';
import type { AuditEntry, AuditSubject } from '@remanso/core/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '@/components/chip';
import { EndlessList } from '@/components/endless-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useHistory } from '../admin-api';
import { useRouteKind } from '../kinds';
import { ChangeCard } from './change-card';

const isStillRemoved = (entry: AuditEntry, newestFirst: AuditEntry[]) =>
  entry.action === 'removed' &&
  newestFirst.find(({ subject, itemId }) => subject === entry.subject && itemId === entry.itemId) === entry;

/** Every change, or those of the one item that the route names. */
export function HistoryScreen() {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const [subject, setSubject] = useState<AuditSubject | null>(useRouteKind() ?? null);
  const history = useHistory({ subject: subject ?? undefined, itemId });
  const labelOf = (option: AuditSubject | null) => {
    if (option === null) return t('admin.list.all');
    return t(option === 'staff' ? 'admin.staff.title' : `admin.kinds.${option}.title`);
  };

  return (
    <Screen isWide scrolls={false} title={t('admin.history.title')}>
      {!itemId && (
        <View className="pb-3">
          <ChipChoice<AuditSubject | null>
            scrolls
            label={t('admin.list.show')}
            options={[null, ...CONTENT_KINDS, 'staff']}
            labelOf={labelOf}
            value={subject}
            onChange={setSubject}
          />
        </View>
      )}
      <EndlessList
        key={subject}
        query={history}
        empty={<EmptyState icon="time-outline" title={t('admin.history.empty')} />}
      >
        {(entry) => <ChangeCard entry={entry} canRestore={isStillRemoved(entry, history.data ?? [])} />}
      </EndlessList>
    </Screen>
  );
}
