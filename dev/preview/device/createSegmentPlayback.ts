import { OUTPUT_FRAME_RATE, type RenderSegment } from '@creator/video-editing';

/** Positions are output times. */
export type SegmentPlayback = {
  /** Keeps the output position. */
  setSegments: (segments: RenderSegment[]) => void;
  seekTo: (positionMs: number) => void;
  getPositionMs: () => number;
  /** Moves to the next segment when the current one has ended. Call it on every animation frame. */
  advanceSegment: () => void;
  hasEnded: () => boolean;
};

/** Plays segments back to back on one video element, by seeking at each join. */
export function createSegmentPlayback(video: HTMLVideoElement): SegmentPlayback {
  let segments: RenderSegment[] = [];
  let segmentIndex = 0;

  function getStartFrame(index: number): number {
    return segments.slice(0, index).reduce((sum, segment) => sum + segment.frameCount, 0);
  }

  /** The number of frames of the current segment that have played. */
  function getFrameOffset(): number {
    const segment = segments[segmentIndex];
    if (!segment) return 0;
    if (video.ended) return segment.frameCount;
    return Math.min(segment.frameCount, Math.max(0, video.currentTime * OUTPUT_FRAME_RATE - segment.sourceStartFrame));
  }

  function showSegment(index: number, frameOffset: number): void {
    const segment = segments[index];
    if (!segment) return;
    segmentIndex = index;
    if (video.getAttribute('src') !== segment.sourceUri) video.src = segment.sourceUri;
    video.currentTime = (segment.sourceStartFrame + Math.min(frameOffset, segment.frameCount)) / OUTPUT_FRAME_RATE;
    const { x, y, width, height } = segment.cropRect;
    const cropInset = `inset(calc(100% - ${y + height}px) calc(100% - ${x + width}px) ${y}px ${x}px)`;
    video.style.setProperty('object-view-box', cropInset);
  }

  const hasSegmentEnded = (): boolean => Math.round(getFrameOffset()) >= (segments[segmentIndex]?.frameCount ?? 0);
  const getPositionMs = (): number => ((getStartFrame(segmentIndex) + getFrameOffset()) * 1000) / OUTPUT_FRAME_RATE;

  function seekTo(positionMs: number): void {
    const outputFrame = (Math.max(0, positionMs) * OUTPUT_FRAME_RATE) / 1000;
    const index = segments.findLastIndex((_, candidateIndex) => getStartFrame(candidateIndex) <= outputFrame);
    showSegment(index, outputFrame - getStartFrame(index));
  }

  return {
    seekTo,
    getPositionMs,
    setSegments: (newSegments) => {
      if (JSON.stringify(newSegments) === JSON.stringify(segments)) return;
      const positionMs = getPositionMs();
      segments = newSegments;
      seekTo(positionMs);
    },
    advanceSegment: () => {
      if (hasSegmentEnded()) showSegment(segmentIndex + 1, 0);
    },
    hasEnded: () => segmentIndex >= segments.length - 1 && hasSegmentEnded(),
  };
}
