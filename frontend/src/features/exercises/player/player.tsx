import { inLanguage } from '@remanso/core/languages';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { PoolAt, PoolLight } from '@/components/pool';
import { ProgressBar } from '@/components/progress-bar';
import { Screen, type ScreenProps } from '@/components/screen';
import { Text } from '@/components/text';
import { FallbackLabel } from '@/components/translated';
import { useLanguage } from '@/store/settings';
import { Controls } from './controls';
import { Guidance } from './guidance';
import { SpareRoom } from './spare-room';
import { beatAt, fullnessAt, timelineOf, type Script } from './timeline';
import { usePlayhead } from './use-playhead';

const EMPTY_SCALE = 0.6;
const COME_TO_REST_MS = 300;

interface PlayerProps extends Pick<ScreenProps, 'title' | 'help'> {
  script: Script;
  /** False pauses it, as when another screen opens on top. */
  isInFront?: boolean;
  onBack(): void;
  onFinish(playedSeconds: number): void;
}

/** Plays a breathing pattern or timed steps. It needs no navigation, account or provider. */
export function Player({ script, isInFront = true, onFinish, ...frame }: PlayerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { beats, totalMs, parts } = useMemo(() => timelineOf(script), [script]);
  const { atMs, fromMs, playedMs, isPlaying, pause, resume, moveTo } = usePlayhead(isInFront);
  const beat = beatAt(beats, atMs);

  const finish = useEffectEvent(() => onFinish(Math.round(playedMs / 1000)));
  useEffect(() => {
    if (!beat) finish();
  }, [beat]);
  if (!beat) return <Screen {...frame}>{null}</Screen>;

  const { cue, part, startMs, endMs } = beat;
  const isBreath = typeof cue === 'string';
  const { text, isFallback } = isBreath
    ? { text: t(`exercises.player.phases.${cue}`), isFallback: false }
    : inLanguage(cue, language);
  const swell = {
    scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullnessAt(beat, isPlaying ? endMs : atMs),
    durationMs: isPlaying ? endMs - Math.max(startMs, fromMs) : COME_TO_REST_MS,
  };

  return (
    <Screen
      {...frame}
      footer={
        <>
          <ProgressBar label={t('exercises.player.progress')} done={atMs / totalMs} />
          <Controls isPlaying={isPlaying} onToggle={isPlaying ? pause : resume}>
            <IconButton
              look="quiet"
              icon={isBreath ? 'refresh' : 'play-skip-forward-outline'}
              label={t(isBreath ? 'exercises.player.restart' : 'exercises.player.next')}
              onPress={() => moveTo(isBreath ? 0 : endMs)}
            />
            <IconButton look="quiet" icon="close" label={t('exercises.player.stop')} onPress={frame.onBack} />
          </Controls>
        </>
      }
    >
      {isPlaying && <Guidance beat={beat} text={text} language={isFallback ? 'en' : language} />}
      <Text variant="eyebrow" className="pt-2 text-center">
        {t(isBreath ? 'exercises.player.round' : 'exercises.player.step', { part, parts })}
      </Text>
      <View className="grow items-center justify-center gap-2">
        <SpareRoom most={isBreath ? 300 : 150}>
          {(size) =>
            isBreath ? <PoolAt hue="teal" size={size} {...swell} /> : <PoolLight hue="teal" size={size} />
          }
        </SpareRoom>
        <Text
          aria-live="polite"
          variant={isBreath ? 'display' : 'title'}
          className={`text-center ${isBreath ? '' : 'min-h-32 px-2'}`}
        >
          {text}
        </Text>
        <Text role="timer" variant="heading" tone="muted">
          {isPlaying ? Math.ceil((endMs - atMs) / 1000) : t('exercises.player.paused')}
        </Text>
        <View>{!isBreath && <FallbackLabel texts={[cue]} />}</View>
      </View>
    </Screen>
  );
}
