import { REPORT_REASONS } from '@remanso/core/community';
import type { QueuedItem, QueuedReport } from '@remanso/core/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { RulingButton } from './ruling';

const REPORTS_AT_FIRST = 3;
const withCount = (label: string, count = 1) => (count > 1 ? `${label} × ${count}` : label);

function ReportLine({ report, canRule }: { report: QueuedReport; canRule: boolean }) {
  const { t } = useTranslation();
  const { id, reason, sender, senderDismissed } = report;
  const record = t('moderation.reports.dismissed', { count: senderDismissed });
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 rounded-control bg-raised-1 px-3 py-1">
      <View className="grow basis-[8rem] py-1">
        <Text variant="small">{t(`community.reasons.${reason}`)}</Text>
        <Text variant="tiny" tone={senderDismissed > 0 ? 'caution' : 'muted'}>
          {record}
        </Text>
      </View>
      {sender !== 'active' && (
        <Badge
          label={t(sender === 'gone' ? 'moderation.item.deletedAccount' : 'moderation.item.suspended')}
        />
      )}
      {sender === 'active' && canRule && (
        <RulingButton
          icon="person-remove-outline"
          label={t('moderation.actions.suspend_sender')}
          action="suspend_sender"
          path={`reports/${id}/suspend`}
          about={record}
        />
      )}
    </View>
  );
}

/** An item's open reports, and what was ruled about its alias before. */
export function Evidence({ item }: { item: QueuedItem }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { reportCount, reasons, reports, earlierRulings } = item;
  const shown = showsAll ? reports : reports.slice(0, REPORTS_AT_FIRST);
  return (
    <>
      {reportCount > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="eyebrow">{t('moderation.reports.count', { count: reportCount })}</Text>
          {reportCount > REPORTS_AT_FIRST &&
            REPORT_REASONS.filter((reason) => reasons[reason]).map((reason) => (
              <Badge key={reason} label={withCount(t(`community.reasons.${reason}`), reasons[reason])} />
            ))}
        </View>
      )}
      {shown.map((report) => (
        <ReportLine key={report.id} report={report} canRule={!item.isMine} />
      ))}
      {shown.length < reports.length && (
        <Button look="plain" label={t('moderation.reports.showAll')} onPress={() => setShowsAll(true)} />
      )}
      {earlierRulings.length > 0 ? (
        <Text variant="eyebrow" className="pt-1">
          {t('moderation.item.earlier')}
        </Text>
      ) : (
        <Text variant="small" tone="muted">
          {t('moderation.item.noEarlier')}
        </Text>
      )}
      {earlierRulings.map(({ action, reason, count }) => (
        <Text key={action + reason} variant="small" tone="soft">
          {withCount(`${t(`moderation.done.${action}`)} · ${t(`community.reasons.${reason}`)}`, count)}
        </Text>
      ))}
    </>
  );
}
