import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';
import type { Take } from '../../domain/take.ts';
import { isVideoMissing } from '../takes/isVideoMissing.ts';
import { waitForForeground } from './waitForForeground.ts';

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

export type MediaTaskFailure = 'cancelled' | 'diskFull' | 'videoMissing' | 'failed';
export type MediaTaskResult<Value> = { status: 'succeeded'; value: Value } | { status: MediaTaskFailure };

/** `takes` are those whose videos the task reads. */
type MediaTaskRequirements = { signal: AbortSignal; takes: Take[]; requiredByteCount: number };

let runningTaskCount = 0;

export class DiskFullError extends Error {}

/** iOS also stops media readers in the background, so an attempt that fails after the app was there runs again. */
async function retryAfterBackground<Value>(
  appState: Services['appState'],
  signal: AbortSignal,
  runAttempt: () => Promise<Value>,
): Promise<Value> {
  const foregroundStates: boolean[] = [];
  const unsubscribe = appState.subscribeToForeground((isInForeground) => foregroundStates.push(isInForeground));
  try {
    return await runAttempt();
  } catch (error) {
    if (!foregroundStates.includes(false) || error instanceof DiskFullError) throw error;
  } finally {
    unsubscribe();
  }
  await waitForForeground(appState, signal);
  signal.throwIfAborted();
  return retryAfterBackground(appState, signal, runAttempt);
}

/** Runs `execute` with the screen awake and a temporary directory, and converts what it throws to a result. */
export async function runMediaTask<Value>(
  services: Services,
  { signal, takes, requiredByteCount }: MediaTaskRequirements,
  execute: (temporaryDirectory: FilePath) => Promise<Value>,
): Promise<MediaTaskResult<Value>> {
  const { files } = services;
  // A task that was running when iOS ended the app has left its files.
  if (runningTaskCount === 0) files.deletePath(TASKS_DIRECTORY);
  if (takes.some((take) => isVideoMissing(files, take))) return { status: 'videoMissing' };
  if (files.getAvailableByteCount() < requiredByteCount) return { status: 'diskFull' };
  const temporaryDirectory: FilePath = `${TASKS_DIRECTORY}/${services.generateUuid()}`;
  const allowScreenSleep = services.keepScreenAwake();
  runningTaskCount += 1;
  try {
    return {
      status: 'succeeded',
      value: await retryAfterBackground(services.appState, signal, () => execute(temporaryDirectory)),
    };
  } catch (error) {
    if (signal.aborted) return { status: 'cancelled' };
    if (error instanceof DiskFullError || files.getAvailableByteCount() < LOW_STORAGE_BYTES)
      return { status: 'diskFull' };
    services.errorReporter.reportError(error);
    return { status: 'failed' };
  } finally {
    runningTaskCount -= 1;
    allowScreenSleep();
    files.deletePath(temporaryDirectory);
  }
}
