/**
 * - `transient`: the same request can succeed later. It may also have succeeded already.
 * - `accessTokenRefused`: a refreshed access token can succeed.
 * - `relinkRequired`: only a new authorization by the user helps.
 * - `rejected`: the platform refuses this request permanently.
 */
type PlatformErrorKind = 'transient' | 'accessTokenRefused' | 'relinkRequired' | 'rejected';

type PlatformErrorDetails = {
  platformCode?: string;
  platformMessage?: string | null;
  retryAfterMs?: number | null;
  cause?: unknown;
};

/** A failed platform request. `message` is logged, so it holds no token or user text; `platformMessage` is shown. */
export class PlatformError extends Error {
  readonly kind: PlatformErrorKind;
  /** The platform's own name for the error, which only its adapter reads. */
  readonly platformCode: string | null;
  readonly platformMessage: string | null;
  readonly retryAfterMs: number | null;

  constructor(kind: PlatformErrorKind, message: string, details: PlatformErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'PlatformError';
    this.kind = kind;
    this.platformCode = details.platformCode ?? null;
    this.platformMessage = details.platformMessage ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }
}

export function isPlatformError<Kind extends PlatformErrorKind>(
  error: unknown,
  kind: Kind,
): error is PlatformError & { kind: Kind } {
  return error instanceof PlatformError && error.kind === kind;
}
