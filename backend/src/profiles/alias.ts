import { randomInt } from 'node:crypto';

// prettier-ignore
const QUALITIES = [
  'Amber', 'Autumn', 'Bright', 'Calm', 'Clear', 'Coral', 'Dawn', 'Dewy', 'Early', 'Evening', 'Gentle', 'Golden',
  'Green', 'Hazel', 'Indigo', 'Jade', 'Kind', 'Lilac', 'Lunar', 'Mellow', 'Misty', 'Morning', 'Mossy', 'Patient',
  'Quiet', 'Rainy', 'Silver', 'Soft', 'Spring', 'Steady', 'Still', 'Summer', 'Sunlit', 'Velvet', 'Warm', 'Winter',
];
// prettier-ignore
const NATURE = [
  'Aspen', 'Bamboo', 'Birch', 'Breeze', 'Brook', 'Cedar', 'Cloud', 'Clover', 'Cove', 'Crane', 'Dune', 'Fern',
  'Finch', 'Grove', 'Harbor', 'Heron', 'Lagoon', 'Lark', 'Lotus', 'Maple', 'Meadow', 'Orchid', 'Otter', 'Pebble',
  'Pine', 'Reed', 'River', 'Robin', 'Sage', 'Shore', 'Sparrow', 'Stream', 'Tide', 'Valley', 'Willow', 'Wren',
];

const pick = (words: string[]) => words[randomInt(words.length)];

/** Such as "QuietFern42". Each collision adds a digit, so a free alias is found however many members there are. */
export const randomAlias = (collisions: number) =>
  `${pick(QUALITIES)}${pick(NATURE)}${randomInt(10 ** (collisions + 1), 10 ** (collisions + 2))}`;
