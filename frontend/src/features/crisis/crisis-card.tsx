import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { openCrisis } from '@/components/help-now';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';
import { useIsSignedIn } from '@/store/session';
import { FirstLines } from './first-lines';

interface CrisisCardProps {
  /** A gentler offer, for words that were meant for nobody else, such as a journal note. */
  quiet?: boolean;
}

/** Offered inline wherever a member's words show risk. It never blocks or covers them. */
export function CrisisCard({ quiet }: CrisisCardProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const title = t(quiet ? 'crisis.card.quietTitle' : 'crisis.card.title');
  useAnnouncement(t('crisis.card.announcement', { title }));

  return (
    <View
      role="alert"
      className={`gap-1 rounded-card border bg-card p-3 ${quiet ? 'border-line-input' : 'border-help-soft'}`}
    >
      <Text variant="strong">{title}</Text>
      <FirstLines look={quiet ? 'action' : 'red'} />
      <View className="flex-row flex-wrap gap-2">
        {isSignedIn && (
          <Chip
            label={t('safetyPlan.title')}
            onPress={() => router.navigate('/safety-plan')}
            className="grow"
          />
        )}
        <Chip label={t('crisis.card.more')} onPress={openCrisis} className="grow" />
      </View>
    </View>
  );
}
