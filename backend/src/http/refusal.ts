import type { FieldProblems, RefusalCode } from '@remanso/core/refusals';

/** Thrown anywhere to answer with the API's one error shape. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly fields?: FieldProblems,
  ) {
    super(code);
  }
}
