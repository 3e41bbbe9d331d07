import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '@/store/settings';

const VARIANTS = {
  display: ['text-display', 'heavy'],
  title: ['text-title', 'heavy'],
  heading: ['text-heading', 'heavy'],
  strong: ['text-body', 'bold'],
  body: ['text-body', 'regular'],
  label: ['text-small', 'bold'],
  small: ['text-small', 'regular'],
  tiny: ['text-tiny', 'regular'],
  eyebrow: ['text-tiny uppercase tracking-widest', 'heavy'],
} as const;

const LATIN = { regular: 'font-regular', bold: 'font-bold', heavy: 'font-heavy' };
const CHINESE = { regular: 'font-regular-zh', bold: 'font-bold-zh', heavy: 'font-bold-zh' };

const TONES = {
  ink: 'text-ink',
  soft: 'text-ink-soft',
  muted: 'text-ink-muted',
  accent: 'text-accent',
  white: 'text-white',
  page: 'text-page',
  problem: 'text-help-soft',
  caution: 'text-caution',
  calm: 'text-calm',
};
export type Tone = keyof typeof TONES;

export const useFontClass = (weight: keyof typeof LATIN) =>
  (useLanguage() === 'zh' ? CHINESE : LATIN)[weight];

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** All text. Size and weight come from `variant`, colour from `tone`; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = variant === 'eyebrow' ? 'accent' : 'ink',
  className = '',
  ...props
}: TextProps) {
  const [size, weight] = VARIANTS[variant];
  return (
    <NativeText
      className={`min-w-0 ${size} ${useFontClass(weight)} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
