import { videoCompositionModule } from '../../../modules/video-composition/index.ts';
import type { CompositionServices } from './CompositionServices.ts';
import { CutPlayer } from './CutPlayer.tsx';
import { renderVideo } from './renderVideo.ts';

export function createCompositionServices(): CompositionServices {
  return {
    mediaReader: {
      readVideoMetadata: (videoUri) => videoCompositionModule.readVideoMetadata(videoUri),
      createThumbnail: ({ videoUri, outputUri, timeMs, maxHeight }) =>
        videoCompositionModule.createThumbnail(videoUri, outputUri, timeMs, maxHeight),
      extractAudio: (sourceUri, outputUri, sampleRate) =>
        videoCompositionModule.extractAudio(sourceUri, outputUri, sampleRate),
    },
    videoRenderer: { renderVideo },
    CutPlayer,
  };
}
