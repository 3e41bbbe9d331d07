const LOCK_AFTER_MS = 60_000;
const CLOCKS_AGREE_WITHIN_MS = 3000;

export interface Moment {
  wall: number;
  steady: number;
}

export const thisMoment = (): Moment => ({ wall: Date.now(), steady: performance.now() });

/**
 * Anyone can set the wall clock, and the steady one can stop while a phone sleeps.
 * So an absence is short only if both say so, and agree.
 */
export function wasAwayTooLong(left: Moment, back: Moment) {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  return Math.max(wall, steady) >= LOCK_AFTER_MS || Math.abs(wall - steady) > CLOCKS_AGREE_WITHIN_MS;
}
