import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '@/design-system/tokens';
import type { Tone } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

const COLORS: Record<Tone, string> = {
  ink: colors.ink.DEFAULT,
  soft: colors.ink.soft,
  muted: colors.ink.muted,
  accent: colors.accent,
  white: colors.white,
  page: colors.page,
  problem: colors.help.soft,
  caution: colors.caution,
  calm: colors.calm,
};

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, size = 20, tone = 'soft' }: { name: IconName; size?: number; tone?: Tone }) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={COLORS[tone]} />
    </View>
  );
}
