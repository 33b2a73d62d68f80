import type { RenderPlan, RenderSegment } from '@creator/video-editing';
import type { ComponentType } from 'react';
import type { PlayerProps } from '../PlayerProps.ts';

/** `width` and `height` are those of the upright picture, after the file's rotation. */
export type VideoMetadata = { durationMs: number; width: number; height: number; hasAudio: boolean };

export type ThumbnailRequest = { videoUri: string; outputUri: string; timeMs: number; maxHeight: number };

export type MediaReader = {
  readVideoMetadata: (videoUri: string) => Promise<VideoMetadata>;
  /** Writes one upright frame as a JPEG. */
  createThumbnail: (request: ThumbnailRequest) => Promise<void>;
  /**
   * Writes the sound of a video or audio file as a mono 16-bit WAV with a 44-byte header. Sample 0 is
   * source time 0: an audio track that starts late is padded with silence.
   */
  extractAudio: (sourceUri: string, outputUri: string, sampleRate: number) => Promise<void>;
};

export type RenderOptions = {
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
};

/** iOS interrupts a render when the app leaves the foreground. Other failures reject. */
export type RenderOutcome = 'completed' | 'cancelled' | 'interrupted' | 'diskFull';

export type VideoRenderer = { renderVideo: (plan: RenderPlan, options: RenderOptions) => Promise<RenderOutcome> };

/** Plays the segments back to back with their source sound, without rendering. Positions are output times. */
export type CutPlayerProps = PlayerProps & { segments: RenderSegment[] };

export type CompositionServices = {
  mediaReader: MediaReader;
  videoRenderer: VideoRenderer;
  CutPlayer: ComponentType<CutPlayerProps>;
};
