import { createVideoReceiver } from '../createVideoReceiver.ts';
import type { DownloadResult, FakeContainer, FakeInstagramState } from './FakeInstagramState.ts';

const DOWNLOAD_TIMEOUT: DownloadResult = { status: 'failed', subcode: 2207003 };
const UNREACHABLE_URL: DownloadResult = { status: 'failed', subcode: 2207052 };
const UNSUPPORTED_FORMAT: DownloadResult = { status: 'failed', subcode: 2207026 };
const MAX_VIDEO_BYTE_COUNT = 300_000_000;

/** Instagram's `upload` step. It sends requests only to `apiUrl`, and follows no redirect. */
export async function downloadVideo(
  { apiUrl, consumeFault }: FakeInstagramState,
  videoUrl: string,
): Promise<DownloadResult> {
  if (new URL(videoUrl).origin !== apiUrl) return UNREACHABLE_URL;
  const fault = consumeFault('instagram', 'upload');
  if (fault) return fault.kind === 'rejection' ? UNSUPPORTED_FORMAT : DOWNLOAD_TIMEOUT;

  const receiver = createVideoReceiver();
  try {
    const response = await fetch(videoUrl, { redirect: 'error' });
    await response.body?.pipeTo(new WritableStream({ write: receiver.appendBytes }));
    if (!response.ok) return UNREACHABLE_URL;
  } catch {
    return DOWNLOAD_TIMEOUT;
  }
  const video = receiver.describeVideo();
  return video.byteCount > MAX_VIDEO_BYTE_COUNT ? UNSUPPORTED_FORMAT : { status: 'downloaded', video };
}

/** Waits for the download, so that the status depends on the fake clock alone. */
export async function describeContainer(
  container: FakeContainer,
  now: Date,
): Promise<{ status_code: string; status: string }> {
  const download = await container.download;
  if (container.isReportedPublished) return { status_code: 'PUBLISHED', status: 'Published' };
  if (container.expiresAtMs <= now.getTime()) return { status_code: 'EXPIRED', status: 'Expired' };
  if (download.status === 'failed')
    return { status_code: 'ERROR', status: `Error: failed with code ${download.subcode}` };
  if (container.processedAtMs > now.getTime()) return { status_code: 'IN_PROGRESS', status: 'In progress' };
  return { status_code: 'FINISHED', status: 'Finished' };
}
