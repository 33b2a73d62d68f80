import { convertFrameToMs, type RenderPlan } from '@creator/video-editing';
import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';
import { DiskFullError, type MediaTask } from './runMediaTask.ts';
import { waitForForeground } from './waitForForeground.ts';

/** The AAC encoder pads the sound track by a few dozen milliseconds. */
const DURATION_TOLERANCE_MS = 150;
/** Ends the retries when iOS keeps interrupting, as it does while another app holds the encoder. */
const MAX_ATTEMPT_COUNT = 10;

async function verifyVideo({ files, mediaReader }: Services, plan: RenderPlan, videoPath: FilePath): Promise<void> {
  const metadata = await mediaReader.readVideoMetadata(files.getUri(videoPath));
  const expectedDurationMs = convertFrameToMs(plan.segments.reduce((sum, { frameCount }) => sum + frameCount, 0));
  const isValid =
    metadata.hasAudio &&
    metadata.width === plan.width &&
    metadata.height === plan.height &&
    Math.abs(metadata.durationMs - expectedDurationMs) <= DURATION_TOLERANCE_MS;
  if (!isValid) {
    throw new Error(
      `The rendered video (${JSON.stringify(metadata)}) must be ${plan.width}×${plan.height}, last ${expectedDurationMs} ms and have audio`,
    );
  }
}

/** Renders `plan`, whose output is `outputPath`. A render that iOS interrupts restarts when the app is in the foreground. */
export async function renderVerifiedVideo(
  { services, signal, onProgress }: MediaTask,
  plan: RenderPlan,
  outputPath: FilePath,
): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    await waitForForeground(services.appState, signal);
    signal.throwIfAborted();
    services.files.deletePath(outputPath);
    onProgress(0);
    const outcome = await services.videoRenderer.renderVideo(plan, { signal, onProgress });
    signal.throwIfAborted();
    if (outcome === 'diskFull') throw new DiskFullError('renderVideo ran out of disk space');
    if (outcome === 'completed') return verifyVideo(services, plan, outputPath);
  }
  throw new Error(`renderVideo was interrupted ${MAX_ATTEMPT_COUNT} times`);
}
