import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';

const TASKS_DIRECTORY = 'cache/first-cut-tasks';
/** A failure with less free space than this is attributed to the disk. */
const LOW_STORAGE_BYTES = 50_000_000;

/** What each step of processing or exporting needs. */
export type MediaTask = {
  services: Services;
  /** Deleted when the task ends, whatever its outcome. */
  temporaryDirectory: FilePath;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1 within the step. */
  onProgress: (progress: number) => void;
};

export type MediaTaskFailure = 'cancelled' | 'diskFull' | 'failed';
export type MediaTaskResult<Value> = { status: 'succeeded'; value: Value } | { status: MediaTaskFailure };

export class DiskFullError extends Error {}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The task was aborted by its signal');
}

/** Runs `execute` with the screen awake and a temporary directory, and converts what it throws to a result. */
export async function runMediaTask<Value>(
  services: Services,
  { signal, requiredByteCount }: { signal: AbortSignal; requiredByteCount: number },
  execute: (temporaryDirectory: FilePath) => Promise<Value>,
): Promise<MediaTaskResult<Value>> {
  const { files } = services;
  if (files.getAvailableByteCount() < requiredByteCount) return { status: 'diskFull' };
  const temporaryDirectory: FilePath = `${TASKS_DIRECTORY}/${services.generateUuid()}`;
  const allowScreenSleep = services.keepScreenAwake();
  try {
    return { status: 'succeeded', value: await execute(temporaryDirectory) };
  } catch (error) {
    if (signal.aborted) return { status: 'cancelled' };
    if (error instanceof DiskFullError || files.getAvailableByteCount() < LOW_STORAGE_BYTES)
      return { status: 'diskFull' };
    services.errorReporter.reportError(error);
    return { status: 'failed' };
  } finally {
    allowScreenSleep();
    files.deletePath(temporaryDirectory);
  }
}
