import type { Clip } from '@creator/video-editing';
import type { Services } from '../../device/Services.ts';
import { getIdeaCacheDirectory, type FilePath } from '../../domain/filePath.ts';
import type { Take } from '../../domain/take.ts';

const FRAME_HEIGHT = 160;

type FilmstripRequest = { ideaId: string; take: Take; sourceRange: Clip['sourceRange']; frameCount: number };

/** Resolves to evenly spaced frames of a clip. They are cached, and created again after iOS purges the cache. */
export async function createFilmstrip(
  { files, mediaReader }: Services,
  { ideaId, take, sourceRange, frameCount }: FilmstripRequest,
): Promise<FilePath[]> {
  const intervalMs = (sourceRange.endMs - sourceRange.startMs) / frameCount;
  const paths: FilePath[] = [];
  for (let index = 0; index < frameCount; index++) {
    const timeMs = Math.round(sourceRange.startMs + (index + 0.5) * intervalMs);
    const path: FilePath = `${getIdeaCacheDirectory(ideaId)}/filmstrips/${take.id}/${timeMs}.jpg`;
    if (files.getByteCount(path) === null) {
      await mediaReader.createThumbnail({
        videoUri: files.getUri(take.videoPath),
        outputUri: files.prepareOutputUri(path),
        timeMs,
        maxHeight: FRAME_HEIGHT,
      });
    }
    paths.push(path);
  }
  return paths;
}
