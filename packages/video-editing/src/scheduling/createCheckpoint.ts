export type TaskOptions = {
  /** Aborting rejects the task with the signal's reason. */
  signal?: AbortSignal;
  /** Receives non-decreasing values from 0 to 1. */
  onProgress?: (progress: number) => void;
};

/** Awaited between two chunks of a long computation. `progress` runs from 0 to 1. */
export type Checkpoint = (progress: number) => Promise<void>;

const TIME_SLICE_MS = 16;

/** Once per time slice, the checkpoint reports progress and yields to the event loop. It always reports completion. */
export function createCheckpoint({ signal, onProgress }: TaskOptions): Checkpoint {
  let sliceStartMs = performance.now();
  return async (progress) => {
    const hasSliceElapsed = performance.now() - sliceStartMs >= TIME_SLICE_MS;
    if (hasSliceElapsed) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    signal?.throwIfAborted();
    if (hasSliceElapsed || progress === 1) onProgress?.(progress);
  };
}

/** Returns the checkpoint of one stage, whose own 0 to 1 maps to `startProgress` to `endProgress` of the task. */
export function scaleCheckpoint(checkpoint: Checkpoint, startProgress: number, endProgress: number): Checkpoint {
  return (progress) => checkpoint(Math.min(endProgress, startProgress + progress * (endProgress - startProgress)));
}
