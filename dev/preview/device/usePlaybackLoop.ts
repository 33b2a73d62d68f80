import { useEffect, useEffectEvent, type RefObject } from 'react';

type PlaybackListener = { onStart?: () => void; onFrame: (video: HTMLVideoElement) => void };

function playVideo(video: HTMLVideoElement): void {
  video.play().catch((error: unknown) => {
    // A pause or a new source aborts a pending `play`.
    if (!(error instanceof DOMException && error.name === 'AbortError')) console.warn(error);
  });
}

/** Keeps the video playing while `isPlaying`, also after its source changes, and reports every animation frame. */
export function usePlaybackLoop(
  videoRef: RefObject<HTMLVideoElement | null>,
  isPlaying: boolean,
  { onStart, onFrame }: PlaybackListener,
): void {
  const reportStart = useEffectEvent(() => onStart?.());
  const reportFrame = useEffectEvent(onFrame);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isPlaying) return;
    reportStart();
    playVideo(video);
    let requestId = requestAnimationFrame(function handleFrame() {
      requestId = requestAnimationFrame(handleFrame);
      reportFrame(video);
      if (video.paused && !video.ended) playVideo(video);
    });
    return () => {
      cancelAnimationFrame(requestId);
      video.pause();
    };
  }, [videoRef, isPlaying]);
}
