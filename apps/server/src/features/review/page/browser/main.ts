// The page's script. The modules in this directory run in the browser, so they import values only from each other.
import { getShownRevision, setUpCommentList } from './commentList.ts';
import { setUpFeedbackForm, showLinkInactive } from './feedbackForm.ts';
import { formatShortDate } from './formatShortDate.ts';
import { getElement } from './getElement.ts';
import { setUpPlayer } from './player.ts';
import { requestFeedback } from './requestFeedback.ts';

const POLLING_INTERVAL_MS = 10_000;

/** Shows other reviewers' feedback, and stops a buffered video once its link has ended. */
async function pollFeedback(): Promise<void> {
  if (document.hidden) return;
  const { status } = await requestFeedback(`feedback?afterRevision=${getShownRevision()}`);
  if (status === 'linkInactive') showLinkInactive();
}

function localizeExpiryDate(): void {
  const expiryDate = getElement('#expiry-date', HTMLTimeElement);
  expiryDate.textContent = formatShortDate(new Date(expiryDate.dateTime));
}

setUpPlayer();
setUpCommentList();
setUpFeedbackForm();
localizeExpiryDate();
setInterval(() => void pollFeedback(), POLLING_INTERVAL_MS);
document.addEventListener('visibilitychange', () => void pollFeedback());
