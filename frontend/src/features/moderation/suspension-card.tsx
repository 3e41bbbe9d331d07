import type { ActiveSuspension } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Byline } from '@/features/community/byline';
import { useAgo } from '@/features/community/use-ago';
import { RulingButton } from './ruling';

export function SuspensionCard({ item: { id, alias, reason, createdAt } }: { item: ActiveSuspension }) {
  const { t } = useTranslation();
  const unnamed = t('moderation.reports.sender');
  return (
    <Card role="article" className="gap-3 md:flex-row md:items-center">
      <View className="md:flex-1">
        <Byline
          alias={alias}
          unnamed={unnamed}
          details={[t(`community.reasons.${reason}`), useAgo(createdAt)]}
        />
      </View>
      <RulingButton
        label={t('moderation.actions.lift')}
        action="lift"
        path={`suspensions/${id}/lift`}
        about={alias ?? unnamed}
      />
    </Card>
  );
}
