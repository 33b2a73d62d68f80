#player {
  grid-area: player;
  position: relative;
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  overflow: hidden;
  isolation: isolate;
  background: var(--surface);
  --thumb-size: 16px;
}
#player::before,
#backdrop {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
}
#player::before {
  content: '';
  background: linear-gradient(rgb(0 0 0 / 55%) 45%, rgb(0 0 0 / 88%));
}
#backdrop {
  z-index: -2;
  filter: blur(48px);
  transform: scale(1.25);
}
#picture {
  grid-area: 1 / 1;
  position: relative;
  margin: 10px 0 26px;
}
video {
  position: absolute;
  left: 50%;
  height: 100%;
  max-width: 100%;
  aspect-ratio: 9 / 16;
  border-radius: 12px;
  background: #000;
  transform: translateX(-50%);
  cursor: pointer;
}
/* The delay hides the indicator during a short wait, such as a seek. */
.is-loading #picture::after {
  content: '';
  position: absolute;
  inset: calc(50% - 18px);
  border: 3px solid rgb(255 255 255 / 25%);
  border-top-color: var(--text-primary);
  border-radius: 50%;
  opacity: 0;
  animation: spin 900ms linear 300ms infinite;
  pointer-events: none;
}

@keyframes spin {
  from {
    opacity: 1;
  }
  to {
    opacity: 1;
    transform: rotate(1turn);
  }
}

#picture:has(+ #video-error:not([hidden])) {
  visibility: hidden;
}

#video-error {
  grid-area: 1 / 1;
  z-index: 1;
  place-self: center;
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.controls {
  display: flex;
  align-items: center;
  padding: 0 8px;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}
.controls button {
  display: grid;
  place-items: center;
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-size: 19px;
}
.icon-play,
.icon-pause {
  fill: currentColor;
}
.is-playing .icon-play,
#player:not(.is-playing) .icon-pause,
.is-muted .icon-sound,
#player:not(.is-muted) .icon-muted {
  display: none;
}
#current-time {
  font-weight: 600;
}
.duration {
  color: var(--text-secondary);
  white-space: pre;
}
.duration::before {
  content: ' / ';
}

.timeline {
  position: relative;
  flex: 1;
  margin: 0 4px 0 12px;
}
/* The center of the thumb at `--progress`. */
#scrubber,
.marker {
  --offset: calc(var(--thumb-size) / 2 + (100% - var(--thumb-size)) * var(--progress, 0));
}
#scrubber {
  position: relative;
  display: block;
  width: 100%;
  height: 44px;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  --track: linear-gradient(90deg, var(--text-primary) var(--offset), rgb(255 255 255 / 30%) 0);
}
#scrubber::-webkit-slider-runnable-track {
  height: 4px;
  border-radius: 2px;
  background: var(--track);
}
#scrubber::-moz-range-track {
  height: 4px;
  border-radius: 2px;
  background: var(--track);
}
#scrubber::-webkit-slider-thumb {
  width: var(--thumb-size);
  height: var(--thumb-size);
  margin-top: -6px;
  border-radius: 50%;
  background: var(--accent);
  box-shadow: none;
  appearance: none;
}
#scrubber::-moz-range-thumb {
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}
#scrubber:focus-visible {
  outline-offset: -6px;
}

.marker {
  position: absolute;
  z-index: 1;
  bottom: 30px;
  left: var(--offset);
  padding: 14px 10px 6px;
  transform: translateX(-50%);
  cursor: pointer;
  user-select: none;
  --avatar-size: 24px;
}
.marker::after {
  content: '';
  position: absolute;
  top: calc(100% - 6px);
  left: calc(50% - 1px);
  width: 2px;
  height: 12px;
  background: var(--author-color);
  pointer-events: none;
}
.marker .avatar {
  box-shadow: 0 0 0 1px var(--background);
}
.marker.is-current {
  z-index: 2;
}
.marker.is-current::after {
  height: 6px;
}
.marker.is-current .avatar {
  box-shadow:
    0 0 0 2px var(--background),
    0 0 0 4px var(--text-primary);
}

@media (max-width: 759.98px) {
  #toggle-sound {
    display: none;
  }
}

@media (min-width: 760px) {
  #player {
    max-height: calc(100dvh - 32px);
    border-radius: 20px;
  }
  #picture {
    margin: 20px 0 48px;
  }
  .controls {
    padding: 0 12px 18px 20px;
    font-size: inherit;
  }
  #toggle-playback {
    margin-right: 16px;
    background: var(--text-primary);
    color: var(--text-on-fill);
  }
  .timeline {
    margin-left: 16px;
  }
  .marker {
    --avatar-size: 28px;
  }
}
