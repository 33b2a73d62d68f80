import { MAX_TAKE_DURATION_MS } from '@creator/contracts/limits';

export const TAKE_BITS_PER_SECOND = 12_000_000;

/** Stays free for the take's sound check and thumbnail, and for iOS itself. */
const RESERVED_BYTES = 200_000_000;
const MIN_RECORDING_LIMIT_MS = 30_000;

/** The longest take that the limit and the free space allow. It is 0 when not even a short take fits. */
export function calculateRecordingLimitMs(availableByteCount: number): number {
  const storageLimitMs = Math.floor(((availableByteCount - RESERVED_BYTES) * 8) / TAKE_BITS_PER_SECOND) * 1000;
  return storageLimitMs < MIN_RECORDING_LIMIT_MS ? 0 : Math.min(MAX_TAKE_DURATION_MS, storageLimitMs);
}
