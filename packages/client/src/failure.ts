/**
 * Why a call gave no result. `offline`, `timeout` and `server` are worth another try;
 * `signed_out` is a 401, `no_access` a 402, and `refused` any other 4xx.
 */
export type FailureKind = 'offline' | 'timeout' | 'signed_out' | 'no_access' | 'refused' | 'server';

/** What every call throws. Its message is fit to show. */
export class CallFailure extends Error {
  override readonly name = 'CallFailure';
  readonly kind: FailureKind;
  /** The server's error code, or the kind where no server answered. */
  readonly code: string;

  constructor(kind: FailureKind, message: string, code: string = kind) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}

export function failedWith(error: unknown, ...kinds: FailureKind[]): error is CallFailure {
  return error instanceof CallFailure && kinds.includes(error.kind);
}

export function refusedAs(error: unknown, code: string): error is CallFailure {
  return error instanceof CallFailure && error.code === code;
}

export function kindOfStatus(status: number): FailureKind {
  if (status === 401) return 'signed_out';
  if (status === 402) return 'no_access';
  return status < 500 ? 'refused' : 'server';
}
