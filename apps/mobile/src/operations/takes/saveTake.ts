import { MAX_TAKE_DURATION_MS } from '@creator/contracts/limits';
import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';
import { getNextTakeNumber, getTakeFilePath, listBeatReshoots, listScriptTakes, type Take } from '../../domain/take.ts';
import { calculateRecordingLimitMs } from '../../domain/teleprompter/calculateRecordingLimitMs.ts';
import type { AppStore } from '../../store/createAppStore.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { createThumbnail } from './createThumbnail.ts';
import { detectSound } from './detectSound.ts';

const THUMBNAIL_TIME_MS = 1000;

/** What is being filmed. */
export type TakeSubject = Pick<Take, 'scriptId' | 'scriptVersionId' | 'reshootTarget'> & { ideaId: string };

type NewTake = TakeSubject &
  Pick<Take, 'source' | 'wasInterrupted'> & {
    /** A temporary file, which is moved. */
    videoUri: string;
  };

export type SaveTakeResult = { status: 'saved'; take: Take } | { status: 'tooLong' | 'unreadable' | 'diskFull' };

/** AVFoundation identifies a file's container by its extension. */
function getFileExtension(videoUri: string): string {
  return /\.(\w{2,4})$/.exec(videoUri)?.[1]?.toLowerCase() ?? 'mov';
}

/** A check that fails counts as sound, so that it never blocks a good take. */
async function checkSound(services: Services, videoPath: FilePath): Promise<boolean> {
  try {
    return await detectSound(services, videoPath);
  } catch (error) {
    services.errorReporter.reportError(error);
    return true;
  }
}

function addTake(store: AppStore, ideaId: string, unnumberedTake: Omit<Take, 'takeNumber'>): Take {
  const { scriptId, reshootTarget } = unnumberedTake;
  const takes = store.getState().ideas.get(ideaId)?.takes ?? [];
  const earlierTakes = reshootTarget ? listBeatReshoots(takes, reshootTarget) : listScriptTakes(takes, scriptId);
  const take = { ...unnumberedTake, takeNumber: getNextTakeNumber(earlierTakes) };
  store.updateRecord('ideas', ideaId, (idea) => {
    idea.takes.push(take);
    const script = idea.scripts.find(({ id }) => id === scriptId);
    if (script && !reshootTarget) script.selectedTakeId = take.id;
    for (const filmSlot of idea.filmSlots) filmSlot.isCompleted = true;
  });
  return take;
}

/** Moves the video into the idea's directory and adds its record. A failure leaves no file. */
async function storeVideo(
  { services, store }: AppRuntime,
  { ideaId, videoUri, ...takeFields }: NewTake,
): Promise<SaveTakeResult> {
  const { files, mediaReader, errorReporter } = services;
  const id = services.generateUuid();
  const videoPath = getTakeFilePath(ideaId, id, getFileExtension(videoUri));

  try {
    await files.moveFile(videoUri, videoPath);
    const metadata = await mediaReader.readVideoMetadata(files.getUri(videoPath));
    // The camera stops at the limit by itself, a few frames late.
    if (takeFields.source === 'photoLibrary' && metadata.durationMs > MAX_TAKE_DURATION_MS) {
      files.deletePath(videoPath);
      return { status: 'tooLong' };
    }
    const take = addTake(store, ideaId, {
      ...metadata,
      ...takeFields,
      id,
      createdAt: services.clock.getCurrentTime().toISOString(),
      videoPath,
      thumbnailPath: null,
      transcript: null,
    });
    return { status: 'saved', take };
  } catch (error) {
    errorReporter.reportError(error);
    const isDiskFull = calculateRecordingLimitMs(files.getAvailableByteCount()) === 0;
    files.deletePath(videoPath);
    return { status: isDiskFull ? 'diskFull' : 'unreadable' };
  }
}

/**
 * Stores a video as a reshoot or as the script's selected take, and completes the idea's film slots. The record
 * is written before any decoding, because iOS can end the app soon after an interrupted recording.
 */
export async function saveTake(runtime: AppRuntime, newTake: NewTake): Promise<SaveTakeResult> {
  const result = await storeVideo(runtime, newTake);
  if (result.status !== 'saved') return result;

  const { services, store } = runtime;
  const { id, videoPath, durationMs, hasAudio } = result.take;
  const timeMs = Math.min(THUMBNAIL_TIME_MS, Math.floor(durationMs / 2));
  const decodedFields = {
    thumbnailPath: await createThumbnail(services, { videoPath, timeMs }, getTakeFilePath(newTake.ideaId, id, 'jpg')),
    hasAudio: hasAudio && (await checkSound(services, videoPath)),
  };
  store.updateRecord('ideas', newTake.ideaId, (idea) => {
    idea.takes = idea.takes.map((storedTake) =>
      storedTake.id === id ? { ...storedTake, ...decodedFields } : storedTake,
    );
  });
  return { status: 'saved', take: { ...result.take, ...decodedFields } };
}
