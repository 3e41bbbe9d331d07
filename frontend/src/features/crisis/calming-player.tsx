import { FIVE_SENSES, ONE_MINUTE_OF_BREATH } from '@remanso/core/starter/exercises/calming';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { HelpNow } from '@/components/help-now';
import { Screen } from '@/components/screen';
import { Player } from '@/features/exercises/player/player';
import { PoolMessage } from '@/features/exercises/player/pool-message';

// Part of the app rather than of its content, so that no admin's edit can take them away.
const SCRIPTS = { breathe: ONE_MINUTE_OF_BREATH, grounding: FIVE_SENSES };
export type Calming = keyof typeof SCRIPTS;

/** Starts at once, asks for nothing and records nothing. Every way out leads back to the hotlines. */
export function CalmingPlayer({ calming, onClose }: { calming: Calming; onClose(): void }) {
  const { t } = useTranslation();
  const [isOver, setIsOver] = useState(false);
  const frame = { title: t(`crisis.${calming}.title`), help: <HelpNow onPress={onClose} />, onBack: onClose };

  if (!isOver) return <Player {...frame} script={SCRIPTS[calming]} onFinish={() => setIsOver(true)} />;
  return (
    <Screen
      {...frame}
      footer={
        <>
          <Button icon="call" label={t('crisis.afterwards.reach')} onPress={onClose} />
          <Button look="quiet" icon="refresh" label={t('exercises.again')} onPress={() => setIsOver(false)} />
        </>
      }
    >
      <PoolMessage title={t('crisis.afterwards.title')} detail={t('crisis.afterwards.detail')} />
    </Screen>
  );
}
