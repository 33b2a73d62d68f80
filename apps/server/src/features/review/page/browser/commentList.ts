import { getElement } from './getElement.ts';
import { calculateProgress, getCurrentTimeMs, pauseVideo, seekTo, subscribeToTime } from './player.ts';

const HIGHLIGHT_DURATION_MS = 3000;
/** A seek can end up to one frame before the requested time. */
const SEEK_TOLERANCE_MS = 40;

type CommentView = { outputMs: number; row: HTMLElement; marker: HTMLElement };

let commentViews: CommentView[] = [];

/** The content security policy forbids `style` attributes, so colors and positions are set from here. */
function createCommentView(row: HTMLElement): CommentView {
  const outputMs = Number(row.dataset.outputMs);
  const marker = document.createElement('span');
  marker.className = 'marker';
  marker.append(getElement('.avatar', HTMLElement, row).cloneNode(true));
  marker.style.setProperty('--progress', String(calculateProgress(outputMs)));
  for (const element of [row, marker]) {
    element.style.setProperty('--author-color', row.dataset.color ?? null);
    element.addEventListener('click', () => {
      pauseVideo();
      seekTo(outputMs);
      row.scrollIntoView({ block: 'nearest' });
    });
  }
  return { outputMs, row, marker };
}

/** The comments whose time the video passed last; several can have the same time. */
function listCurrentViews(): CommentView[] {
  const timeMs = getCurrentTimeMs();
  const latestView = commentViews.findLast(({ outputMs }) => outputMs <= timeMs + SEEK_TOLERANCE_MS);
  return commentViews.filter(
    ({ outputMs }) => outputMs === latestView?.outputMs && timeMs < outputMs + HIGHLIGHT_DURATION_MS,
  );
}

function highlightCurrentComments(): void {
  const currentViews = listCurrentViews();
  for (const view of commentViews) {
    view.row.classList.toggle('is-current', currentViews.includes(view));
    view.marker.classList.toggle('is-current', currentViews.includes(view));
  }
}

function createCommentViews(): void {
  commentViews = [...document.querySelectorAll<HTMLElement>('.comment')].map(createCommentView);
  getElement('#markers', HTMLElement).replaceChildren(...commentViews.map(({ marker }) => marker));
  highlightCurrentComments();
}

export function scrollToCurrentComment(): void {
  listCurrentViews().at(-1)?.row.scrollIntoView({ block: 'nearest' });
}

export function getShownRevision(): number {
  return Number(getElement('#feedback', HTMLElement).dataset.revision);
}

/** `feedbackHtml` comes from the server's template. A reply that is not newer than the page is ignored. */
export function showFeedback(feedbackHtml: string): void {
  const feedback = getElement('#feedback', HTMLElement, new DOMParser().parseFromString(feedbackHtml, 'text/html'));
  if (Number(feedback.dataset.revision) <= getShownRevision()) return;
  const focusedView = commentViews.find(({ row }) => row.contains(document.activeElement));
  getElement('#feedback', HTMLElement).replaceWith(feedback);
  createCommentViews();
  const refocusedView = commentViews.find(({ outputMs }) => outputMs === focusedView?.outputMs);
  refocusedView?.row.querySelector('button')?.focus({ preventScroll: true });
}

export function setUpCommentList(): void {
  createCommentViews();
  subscribeToTime(highlightCurrentComments);
}
