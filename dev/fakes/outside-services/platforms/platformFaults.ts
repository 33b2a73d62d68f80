import { platformSchema, type Platform } from '@creator/contracts/platforms';
import { z } from 'zod';

/** The requests that every platform's protocol has in some form. `publish` is the one that creates the post. */
const protocolStepSchema = z.enum(['token', 'identity', 'start', 'upload', 'publish', 'status']);
export type ProtocolStep = z.infer<typeof protocolStepSchema>;

export const platformFaultSchema = z.strictObject({
  kind: z.enum([
    /** The connection closes before the request takes effect. */
    'lostRequest',
    /** The request takes effect, and the connection closes. */
    'lostResponse',
    'serverError',
    'rateLimit',
    /** The account's access tokens stop working. */
    'expiredToken',
    /** Its refresh tokens stop working too. */
    'revokedAccess',
    'rejection',
    'slowProcessing',
  ]),
  step: protocolStepSchema.default('publish'),
  /** Every platform when omitted. */
  platform: platformSchema.optional(),
  /** How many requests the fault affects; null for all of them. */
  requestCount: z.int().positive().nullable().default(1),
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
};

export function createFaultInjector(): FaultInjector {
  let pendingFaults: PlatformFault[] = [];
  return {
    setFaults: (faults) => {
      pendingFaults = faults.map((fault) => platformFaultSchema.parse(fault));
    },
    consumeFault: (platform, step) => {
      const fault = pendingFaults.find(
        (pending) => pending.step === step && (pending.platform ?? platform) === platform && pending.requestCount !== 0,
      );
      if (fault?.requestCount) fault.requestCount -= 1;
      return fault;
    },
  };
}
