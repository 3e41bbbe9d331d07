import type { PastRuling } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { formatMoment } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { useLanguage } from '@/store/settings';
import { Quote } from './quote';
import { VerdictButton } from './verdict-button';

export function HistoryCard({ item: ruling }: { item: PastRuling }) {
  const { t } = useTranslation();
  const { action, reason, item } = ruling;
  const when = formatMoment(useLanguage(), 'dateAndTime', new Date(ruling.createdAt));
  const nameOf = (alias: string | null) => alias ?? t('moderation.item.deletedAccount');
  const subject = ruling.isAboutSender ? t('moderation.reports.sender') : nameOf(ruling.alias);
  return (
    <Card role="article" className="gap-3 md:flex-row md:items-center">
      <View className="gap-2 md:flex-1">
        <Text variant="eyebrow">{t(`moderation.done.${action}`)}</Text>
        <Text variant="strong">
          {joinFacts(action !== 'review' && subject, t(`community.reasons.${reason}`))}
        </Text>
        {item && <Quote text={item.body} lines={6} />}
        <Text variant="small" tone="muted">
          {`${t('moderation.ruledBy', { alias: nameOf(ruling.moderatorAlias) })} · ${when}`}
        </Text>
      </View>
      {action === 'hide' && item?.status === 'hidden' && !item.isMine && (
        <View>
          <VerdictButton item={item} way="restore" />
        </View>
      )}
    </Card>
  );
}
