import type { Language } from '@remanso/core/languages';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { speak, stop } from 'expo-speech';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { LOCALES } from '@/lib/dates';
import type { Beat } from './timeline';

/** Both are off at every launch: a phone must never start talking by surprise beside someone who sleeps. */
export const useGuidance = create(() => ({ voice: false, haptics: false }));

/** Everything a player does besides drawing. Rendered only while it plays. */
export function Guidance({ beat, text, language }: { beat: Beat; text: string; language: Language }) {
  const { voice, haptics } = useGuidance();
  // A browser may refuse to stay awake, and then complains when it is let go.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (voice) {
      speak(text, { language: LOCALES[language], rate: 0.85 });
      return () => void stop();
    }
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [beat, language, text, voice]);

  useEffect(() => {
    if (!haptics) return;
    // A firmer tap for breathing in, so that it can be followed with closed eyes. Some devices have no motor.
    impactAsync(beat.cue === 'in' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light).catch(
      () => undefined,
    );
  }, [beat, haptics]);

  return null;
}
