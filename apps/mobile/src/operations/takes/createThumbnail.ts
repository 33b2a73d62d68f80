import type { Services } from '../../device/Services.ts';
import type { FilePath } from '../../domain/filePath.ts';

const MAX_HEIGHT = 960;

type ThumbnailSource = { videoPath: FilePath; timeMs: number };

/** Resolves to `outputPath`, or to null on a failure: iOS can refuse to decode in the background, and the video must stay. */
export async function createThumbnail(
  { files, mediaReader, errorReporter }: Services,
  { videoPath, timeMs }: ThumbnailSource,
  outputPath: FilePath,
): Promise<FilePath | null> {
  try {
    await mediaReader.createThumbnail({
      videoUri: files.getUri(videoPath),
      outputUri: files.prepareOutputUri(outputPath),
      timeMs,
      maxHeight: MAX_HEIGHT,
    });
    return outputPath;
  } catch (error) {
    errorReporter.reportError(error);
    return null;
  }
}
