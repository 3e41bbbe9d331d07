import type { CompanionReport } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { formatLocal } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { RulingButton } from './ruling';

export function CompanionReportCard({ item: { id, text, reason, reportedOn } }: { item: CompanionReport }) {
  const { t } = useTranslation();
  const day = formatLocal(useLanguage(), 'date', reportedOn);
  return (
    <Card role="article" className="gap-3">
      <Text variant="eyebrow">{`${t(`moderation.companion.reasons.${reason}`)} · ${day}`}</Text>
      <Text selectable>{text}</Text>
      <Text variant="small" tone="muted">
        {t('moderation.companion.note')}
      </Text>
      <RulingButton
        look="action"
        label={t('moderation.actions.review')}
        action="review"
        path={`companion-reports/${id}/review`}
        about={text}
        className="md:self-start"
      />
    </Card>
  );
}
