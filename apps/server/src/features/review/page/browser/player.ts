import { formatTimestamp } from './formatTimestamp.ts';
import { getElement } from './getElement.ts';

const SEEK_OFFSETS_MS: Partial<Record<string, number>> = { ArrowLeft: -1000, ArrowRight: 1000 };

const player = getElement('#player', HTMLElement);
const video: HTMLVideoElement & { webkitEnterFullscreen?: () => void } = getElement('video', HTMLVideoElement);
const backdrop = getElement('#backdrop', HTMLCanvasElement);
const scrubber = getElement('#scrubber', HTMLInputElement);
const currentTimeLabel = getElement('#current-time', HTMLElement);
const playbackButton = getElement('#toggle-playback', HTMLButtonElement);
const soundButton = getElement('#toggle-sound', HTMLButtonElement);
const errorPanel = getElement('#video-error', HTMLElement);

export function getCurrentTimeMs(): number {
  return Math.round(video.currentTime * 1000);
}

/** From 0 at the start of the video to 1 at its end. */
export function calculateProgress(timeMs: number): number {
  return Math.min(1, timeMs / Number(scrubber.max));
}

export function subscribeToTime(listener: () => void): void {
  video.addEventListener('timeupdate', listener);
  video.addEventListener('seeking', listener);
}

export function seekTo(timeMs: number): void {
  video.currentTime = Math.max(0, timeMs) / 1000;
}

export function pauseVideo(): void {
  video.pause();
}

/** Also discards what the browser has buffered. */
export function unloadVideo(): void {
  video.removeAttribute('src');
  video.load();
  backdrop.hidden = true;
  player.inert = true;
}

function togglePlayback(): void {
  // `play` rejects when a pause interrupts it, and for a load failure, which the `error` event reports.
  if (video.paused) video.play().catch(renderControls);
  else video.pause();
}

function toggleFullscreen(): void {
  if (document.fullscreenElement) void document.exitFullscreen();
  else if (document.fullscreenEnabled) void player.requestFullscreen();
  // Safari on iPhone has full screen only for a video element.
  else video.webkitEnterFullscreen?.();
}

function renderTime(): void {
  const timeMs = getCurrentTimeMs();
  currentTimeLabel.textContent = formatTimestamp(timeMs);
  scrubber.value = String(timeMs);
  scrubber.setAttribute('aria-valuetext', formatTimestamp(timeMs));
  scrubber.style.setProperty('--progress', String(calculateProgress(timeMs)));
}

/** Safari on iPhone loads only the metadata of a paused video. */
function isVideoLoading(): boolean {
  const requiredState = video.paused ? HTMLMediaElement.HAVE_METADATA : HTMLMediaElement.HAVE_FUTURE_DATA;
  return video.hasAttribute('src') && video.error === null && video.readyState < requiredState;
}

function renderControls(): void {
  player.classList.toggle('is-loading', isVideoLoading());
  player.classList.toggle('is-playing', !video.paused);
  player.classList.toggle('is-muted', video.muted);
  playbackButton.setAttribute('aria-label', video.paused ? 'Play' : 'Pause');
  soundButton.setAttribute('aria-label', video.muted ? 'Unmute' : 'Mute');
  errorPanel.hidden = video.error === null;
}

function drawBackdrop(): void {
  backdrop.getContext('2d')?.drawImage(video, 0, 0, backdrop.width, backdrop.height);
}

function applyShortcut(event: KeyboardEvent): void {
  const { key, target, altKey, ctrlKey, metaKey } = event;
  if (altKey || ctrlKey || metaKey || !(target instanceof Element) || target.closest('form')) return;
  const seekOffsetMs = SEEK_OFFSETS_MS[key];
  if (seekOffsetMs !== undefined) {
    event.preventDefault();
    seekTo(getCurrentTimeMs() + seekOffsetMs);
  } else if (key === ' ' && !target.closest('button')) {
    event.preventDefault();
    togglePlayback();
  }
}

export function setUpPlayer(): void {
  subscribeToTime(renderTime);
  for (const eventName of [
    'play',
    'pause',
    'volumechange',
    'error',
    'emptied',
    'loadedmetadata',
    'waiting',
    'canplay',
  ]) {
    video.addEventListener(eventName, renderControls);
  }
  for (const eventName of ['loadeddata', 'seeked', 'timeupdate']) video.addEventListener(eventName, drawBackdrop);
  video.addEventListener('click', togglePlayback);
  playbackButton.addEventListener('click', togglePlayback);
  soundButton.addEventListener('click', () => (video.muted = !video.muted));
  scrubber.addEventListener('input', () => {
    seekTo(scrubber.valueAsNumber);
    renderTime();
  });
  getElement('#toggle-fullscreen', HTMLButtonElement).addEventListener('click', toggleFullscreen);
  getElement('#reload-video', HTMLButtonElement).addEventListener('click', () => video.load());
  document.addEventListener('keydown', applyShortcut);
  // The video starts loading before this module runs, so its first events can be missed.
  renderTime();
  renderControls();
  drawBackdrop();
}
