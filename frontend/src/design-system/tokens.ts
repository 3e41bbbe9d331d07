// The only place where the look is defined. Tailwind turns these into classes; drawings read them directly.

export const colors = {
  page: '#1A1030',
  raised: { 1: '#24153E', 2: '#2B1849', 3: '#37215D' },
  card: 'rgba(17, 11, 32, 0.88)',
  scrim: 'rgba(8, 4, 18, 0.76)',
  line: { card: '#4C1D95', input: '#8B6CDA' },
  ink: { DEFAULT: '#F5EEFF', soft: '#D9C8F0', muted: '#B7A3D8' },
  white: '#FFFFFF',
  action: '#9333EA',
  accent: '#C084FC',
  bubble: '#C4B5FD',
  /** Red means help or deletion, never a mood. `soft` is for text and borders on the dark page. */
  help: { DEFAULT: '#DC2626', soft: '#FCA5A5' },
  caution: '#FBD98A',
  calm: '#7EE0C3',
  mood: { 1: '#8FA2FF', 2: '#8CC8F5', 3: '#C4B5FD', 4: '#7EE0C3', 5: '#FBD98A' },
  glow: { violet: '#A855F7', indigo: '#5B4BEA', blue: '#3B82F6', teal: '#2DD4BF' },
} as const;

export const radii = { card: '22px', control: '16px' };

/** Tailwind's steps in pixels, so that larger text does not also widen every gap. */
export const spacing = Object.fromEntries(
  [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56, 64].map(
    (step) => [step, `${step * 4}px`],
  ),
);

/** Size and line height, in rem so that a browser's text size applies. */
export const typeScale = {
  tiny: ['0.75rem', '1rem'],
  small: ['0.875rem', '1.25rem'],
  body: ['1rem', '1.5rem'],
  heading: ['1.125rem', '1.5rem'],
  title: ['1.375rem', '1.75rem'],
  display: ['1.75rem', '2.25rem'],
};

export const fontFamilies = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  heavy: 'Nunito-ExtraBold',
  'regular-zh': 'NotoSansSC-Regular',
  'bold-zh': 'NotoSansSC-Bold',
} as const;
