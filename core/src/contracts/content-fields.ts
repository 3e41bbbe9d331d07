import * as z from 'zod';

export const rows = <Row extends z.ZodType>(row: Row, most: number) =>
  z.array(row).min(1, 'required').max(most, 'too_many');

export const wholeNumber = ([least, most]: readonly [number, number]) =>
  z.int('out_of_range').min(least, 'out_of_range').max(most, 'out_of_range');
