import { calculateWaveformLevels, decodePcm16, WAV_HEADER_BYTES } from '@creator/video-editing';
import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';
import type { Memo } from '../../domain/idea.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getMemoPaths, MIN_MEMO_DURATION_MS, WAVEFORM_LEVEL_COUNT } from './memoFiles.ts';

/** Enough for the duration and the waveform. */
const SAMPLE_RATE = 8000;

async function readSamples({ files, mediaReader }: Services, audioPath: FilePath): Promise<Float32Array> {
  const wavPath = 'cache/memo-recovery.wav';
  try {
    await mediaReader.extractAudio(files.getUri(audioPath), files.prepareOutputUri(wavPath), SAMPLE_RATE);
    return await decodePcm16(await files.readBytes(wavPath, WAV_HEADER_BYTES, files.getByteCount(wavPath) ?? 0));
  } finally {
    files.deletePath(wavPath);
  }
}

async function convertRecordingToMemo(services: Services, ideaId: string, recordingPath: FilePath): Promise<Memo> {
  const { files } = services;
  const { audioPath, waveformPath } = getMemoPaths(ideaId);
  // The previous process may have ended after moving the file.
  if (files.getByteCount(recordingPath) !== null) await files.moveFile(files.getUri(recordingPath), audioPath);

  const samples = await readSamples(services, audioPath);
  const durationMs = Math.round((samples.length / SAMPLE_RATE) * 1000);
  if (durationMs < MIN_MEMO_DURATION_MS)
    throw new RangeError(`durationMs (${durationMs}) of the recording is below ${MIN_MEMO_DURATION_MS}`);
  await files.writeText(waveformPath, JSON.stringify(calculateWaveformLevels(samples, WAVEFORM_LEVEL_COUNT)));
  return { audioPath, waveformPath, durationMs, wasInterrupted: true };
}

/**
 * For launch. Saves a recording that the previous process did not finish as the draft's interrupted memo.
 * After a failure, the recording is marked unreadable and kept, so the next launch tries again.
 */
export async function recoverMemoRecording({ store, services }: AppRuntime): Promise<void> {
  const draft = store.getState().captureDraft;
  if (!draft?.recording) return;

  let memo: Memo | null = null;
  try {
    memo = await convertRecordingToMemo(services, draft.ideaId, draft.recording.audioPath);
  } catch (error) {
    services.errorReporter.reportError(error);
  }

  const currentDraft = store.getState().captureDraft;
  if (currentDraft?.recording?.audioPath !== draft.recording.audioPath) return;
  const recording = memo ? null : { ...draft.recording, isUnreadable: true };
  store.saveValue('captureDraft', { ...currentDraft, recording, memo });
}
