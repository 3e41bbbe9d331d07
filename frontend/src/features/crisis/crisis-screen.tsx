import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/row';
import { goBack } from '@/components/screen';
import { useIsSignedIn } from '@/store/session';
import { CalmingPlayer, type Calming } from './calming-player';
import { HelpList } from './help-list';

export function CrisisScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <HelpList onClose={goBack} onCalm={(calming) => router.navigate(`/${calming}`)}>
      {isSignedIn && (
        <Row
          icon="shield-checkmark-outline"
          title={t('safetyPlan.title')}
          detail={t('safetyPlan.detail')}
          onPress={() => router.navigate('/safety-plan')}
        />
      )}
    </HelpList>
  );
}

const backToHelp = () => router.dismissTo('/crisis');

export const BreatheScreen = () => <CalmingPlayer calming="breathe" onClose={backToHelp} />;
export const GroundingScreen = () => <CalmingPlayer calming="grounding" onClose={backToHelp} />;

/**
 * Help with no need for navigation, an account or any provider: for the error screen and the lock gate.
 * Whoever holds the phone can see it, so it never leads to the safety plan.
 */
export function StandaloneCrisis({ onClose }: { onClose(): void }) {
  const [calming, setCalming] = useState<Calming>();
  return (
    <>
      {/* Hidden rather than removed, so that a chosen country is still there afterwards. */}
      <View className="flex-1" style={{ display: calming ? 'none' : 'flex' }}>
        <HelpList onClose={onClose} onCalm={setCalming} />
      </View>
      {calming && <CalmingPlayer calming={calming} onClose={() => setCalming(undefined)} />}
    </>
  );
}
