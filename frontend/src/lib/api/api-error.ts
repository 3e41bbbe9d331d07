import { REFUSALS, type FieldProblems, type RefusalCode } from '@remanso/core/refusals';

/** The server's refusal, or `offline` when no answer of its own came back. */
export class ApiError extends Error {
  readonly code: RefusalCode | 'offline';
  readonly fields: FieldProblems;
  readonly status: number;

  constructor(code: RefusalCode | 'offline', fields: FieldProblems = {}) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.status = code === 'offline' ? 0 : REFUSALS[code];
  }

  /** Whether the server turned down the request itself, so that sending it again cannot help. */
  get isFinal() {
    return this.status >= 400 && this.status < 500 && this.status !== 401 && this.status !== 429;
  }
}

export const isRefusal = (error: unknown, code: ApiError['code']) =>
  error instanceof ApiError && error.code === code;

export const isFinalRefusal = (error: unknown): error is ApiError & { code: RefusalCode } =>
  error instanceof ApiError && error.isFinal;
