import { platformSchema, type Platform } from '@creator/contracts/platforms';
import { z } from 'zod';

/** The requests that every platform's protocol has in some form. `publish` is the one that creates the post. */
const protocolStepSchema = z.enum(['token', 'identity', 'start', 'upload', 'publish', 'status', 'metrics']);
export type ProtocolStep = z.infer<typeof protocolStepSchema>;

export const platformFaultSchema = z.strictObject({
  kind: z.enum([
    /** The connection closes before the request takes effect. */
    'lostRequest',
    /** The request takes effect, and the connection closes. */
    'lostResponse',
    /** The request takes effect, and is answered with an error: on Instagram, subcode 2207051. */
    'errorAfterEffect',
    'serverError',
    'rateLimit',
    /** The account's access tokens stop working. */
    'expiredToken',
    /** Its refresh tokens stop working too. */
    'revokedAccess',
    'rejection',
    /** Affects videos instead of requests, so `step` does not apply. */
    'slowProcessing',
  ]),
  step: protocolStepSchema.default('publish'),
  /** Every platform when omitted. */
  platform: platformSchema.optional(),
  /** How many requests the fault affects; null for all of them. */
  requestCount: z.int().positive().nullable().default(1),
  /** How many matching requests pass before the first that is affected. */
  skippedRequestCount: z.int().nonnegative().default(0),
  /** Of a `rejection`. */
  message: z.string().default('This video can’t be posted from your account right now.'),
  /** Of `slowProcessing`. */
  processingMs: z.int().positive().default(600_000),
});
export type PlatformFaultInput = z.input<typeof platformFaultSchema>;
export type PlatformFault = z.output<typeof platformFaultSchema>;

export type FaultInjector = {
  /** Replaces the pending faults. */
  setFaults: (faults: PlatformFaultInput[]) => void;
  /** Returns the first pending fault that matches, and counts one request against it. */
  consumeFault: (platform: Platform, step: ProtocolStep) => PlatformFault | undefined;
  /** How long the next video takes to process: 0 without a `slowProcessing` fault. */
  consumeProcessingMs: (platform: Platform) => number;
  /** The faults that have not yet affected all of their requests. */
  listPendingFaults: () => PlatformFault[];
};

export function createFaultInjector(): FaultInjector {
  let faults: PlatformFault[] = [];

  function listPendingFaults(): PlatformFault[] {
    return faults.filter((fault) => fault.requestCount !== 0);
  }

  function consumeFirstMatch(
    platform: Platform,
    isMatch: (fault: PlatformFault) => boolean,
  ): PlatformFault | undefined {
    const fault = listPendingFaults().find(
      (pending) => (pending.platform ?? platform) === platform && isMatch(pending),
    );
    if (fault?.skippedRequestCount) {
      fault.skippedRequestCount -= 1;
      return undefined;
    }
    if (fault?.requestCount) fault.requestCount -= 1;
    return fault;
  }

  return {
    listPendingFaults,
    setFaults: (inputs) => {
      faults = inputs.map((input) => platformFaultSchema.parse(input));
    },
    consumeFault: (platform, step) =>
      consumeFirstMatch(platform, (fault) => fault.kind !== 'slowProcessing' && fault.step === step),
    consumeProcessingMs: (platform) =>
      consumeFirstMatch(platform, (fault) => fault.kind === 'slowProcessing')?.processingMs ?? 0,
  };
}
