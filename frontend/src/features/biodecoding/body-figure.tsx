import type { BodyArea } from '@remanso/core/content';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { colors } from '@/design-system/tokens';

export const FIGURE = { width: 148, height: 300 };
export type Side = 'front' | 'behind';

interface Piece {
  area: BodyArea;
  d: string;
  transform?: string;
}

const pair = (piece: Piece) => [piece, { ...piece, transform: `translate(${FIGURE.width} 0) scale(-1 1)` }];

const NECK_AND_LIMBS: Piece[] = [
  {
    area: 'neck',
    d: 'M65 85Q74 88 83 85C83 95 92 98 103 101Q108 104 103 106Q74 114 45 106Q40 104 45 101C56 98 65 95 65 85Z',
  },
  ...pair({
    area: 'arms',
    d: 'M39 107C29 108 26 118 24 130L15 184C11 194 12 205 19 206C26 207 29 197 28 187L39 140C41 130 41 114 39 107Z',
  }),
  ...pair({
    area: 'legs',
    d: 'M44 194Q57 200 71 200L67 274C68 284 66 287 58 287H47C41 287 42 280 51 274C48 250 43 220 44 194Z',
  }),
];

const PIECES: Record<Side, Piece[]> = {
  front: [
    { area: 'head', d: 'M47 44C47 27 58 16 74 16C90 16 101 27 101 44Q74 37 47 44Z' },
    { area: 'face', d: 'M47 48Q74 41 101 48C101 68 90 82 74 82C58 82 47 68 47 48Z' },
    {
      area: 'chest',
      d: 'M44 110Q74 118 104 110C105 124 102 138 100 149Q74 154 48 149C46 138 43 124 44 110Z',
    },
    {
      area: 'belly',
      d: 'M48 153Q74 158 100 153C100 166 104 178 104 189Q74 202 44 189C44 178 48 166 48 153Z',
    },
    ...NECK_AND_LIMBS,
  ],
  behind: [
    { area: 'head', d: 'M47 47C47 27 58 16 74 16C90 16 101 27 101 47C101 68 90 82 74 82C58 82 47 68 47 47Z' },
    {
      area: 'back',
      d: 'M44 110Q74 118 104 110C105 126 100 140 100 153S104 178 104 189Q74 202 44 189C44 178 48 166 48 153S43 126 44 110Z',
    },
    ...NECK_AND_LIMBS,
  ],
};

/** A resting face on one side; a spine and shoulder blades on the other. */
const DETAILS: Record<Side, string> = {
  front: 'M58 57q5 4 10 0M80 57q5 4 10 0M69 70q5 3 10 0',
  behind: 'M74 122v62M63 124q2 12-8 16M85 124q-2 12 8 16',
};

/** A body laid out like river stones, standing in ripples. It fills its parent, and lights up one area. */
export function BodyFigure({ side, lit }: { side: Side; lit?: BodyArea }) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE.width} ${FIGURE.height}`}>
      <Ellipse cx={74} cy={286} rx={68} ry={12} fill="none" stroke={colors.glow.violet} opacity={0.3} />
      <Ellipse cx={74} cy={286} rx={48} ry={7} fill={colors.glow.violet} opacity={0.25} />
      {PIECES[side].map(({ area, ...outline }, index) => (
        <Path
          key={index}
          {...outline}
          fill={lit === area || lit === 'whole' ? colors.action : colors.raised[3]}
          stroke={lit === area || lit === 'skin' ? colors.ink.DEFAULT : colors.line.input}
          strokeWidth={lit === 'skin' ? 3 : 1.25}
          strokeLinejoin="round"
        />
      ))}
      <Path d={DETAILS[side]} fill="none" stroke={colors.bubble} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
