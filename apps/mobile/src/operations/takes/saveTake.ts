import { MAX_TAKE_DURATION_MS } from '@creator/contracts/limits';
import type { Services } from '../../device/Services.ts';
import { getIdeaDirectory, type FilePath } from '../../domain/filePath.ts';
import type { Script } from '../../domain/script.ts';
import { getNextTakeNumber, type Take } from '../../domain/take.ts';
import { calculateRecordingLimitMs } from '../../domain/teleprompter/calculateRecordingLimitMs.ts';
import type { AppStore } from '../../store/createAppStore.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { detectSound } from './detectSound.ts';

const THUMBNAIL_TIME_MS = 1000;
const THUMBNAIL_MAX_HEIGHT = 960;

type NewTake = Pick<Take, 'source' | 'wasInterrupted'> & {
  ideaId: string;
  /** The script as it was filmed. */
  script: Script;
  /** A temporary file, which is moved. */
  videoUri: string;
};

export type SaveTakeResult = { status: 'saved'; take: Take } | { status: 'tooLong' | 'unreadable' | 'diskFull' };

/** AVFoundation identifies a file's container by its extension. */
function getFileExtension(videoUri: string): string {
  return /\.(\w{2,4})$/.exec(videoUri)?.[1]?.toLowerCase() ?? 'mov';
}

async function createThumbnail(
  { files, mediaReader, errorReporter }: Services,
  videoPath: FilePath,
  thumbnailPath: FilePath,
  durationMs: number,
): Promise<FilePath | null> {
  try {
    await mediaReader.createThumbnail({
      videoUri: files.getUri(videoPath),
      outputUri: files.prepareOutputUri(thumbnailPath),
      timeMs: Math.min(THUMBNAIL_TIME_MS, Math.floor(durationMs / 2)),
      maxHeight: THUMBNAIL_MAX_HEIGHT,
    });
    return thumbnailPath;
  } catch (error) {
    // iOS can refuse to decode in the background, and that must not lose the take.
    errorReporter.reportError(error);
    return null;
  }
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
  const { scriptId } = unnumberedTake;
  const scriptTakes =
    store
      .getState()
      .ideas.get(ideaId)
      ?.takes.filter((take) => take.scriptId === scriptId) ?? [];
  const take = { ...unnumberedTake, takeNumber: getNextTakeNumber(scriptTakes) };
  store.updateRecord('ideas', ideaId, (idea) => {
    idea.takes.push(take);
    const script = idea.scripts.find(({ id }) => id === scriptId);
    if (script) script.selectedTakeId = take.id;
    for (const filmSlot of idea.filmSlots) filmSlot.isCompleted = true;
  });
  return take;
}

/** Stores a video as the script's selected take and completes the idea's film slots. A failure leaves no file. */
export async function saveTake(
  { services, store }: AppRuntime,
  { ideaId, script, videoUri, source, wasInterrupted }: NewTake,
): Promise<SaveTakeResult> {
  const { files, mediaReader, errorReporter } = services;
  const id = services.generateUuid();
  const directoryPath: FilePath = `${getIdeaDirectory(ideaId)}/takes/${id}`;
  const videoPath: FilePath = `${directoryPath}/video.${getFileExtension(videoUri)}`;

  try {
    await files.moveFile(videoUri, videoPath);
    const { durationMs, width, height, hasAudio } = await mediaReader.readVideoMetadata(files.getUri(videoPath));
    // The camera stops at the limit by itself, a few frames late.
    if (source === 'photoLibrary' && durationMs > MAX_TAKE_DURATION_MS) {
      files.deletePath(directoryPath);
      return { status: 'tooLong' };
    }
    const take = addTake(store, ideaId, {
      id,
      scriptId: script.id,
      scriptVersionId: script.currentVersion.id,
      createdAt: services.clock.getCurrentTime().toISOString(),
      source,
      videoPath,
      thumbnailPath: await createThumbnail(services, videoPath, `${directoryPath}/thumbnail.jpg`, durationMs),
      durationMs,
      width,
      height,
      hasAudio: hasAudio && (await checkSound(services, videoPath)),
      wasInterrupted,
    });
    return { status: 'saved', take };
  } catch (error) {
    errorReporter.reportError(error);
    const isDiskFull = calculateRecordingLimitMs(files.getAvailableByteCount()) === 0;
    files.deletePath(directoryPath);
    return { status: isDiskFull ? 'diskFull' : 'unreadable' };
  }
}
