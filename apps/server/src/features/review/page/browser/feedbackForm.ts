import type { CommentInput, DecisionInput } from '../../feedbackInput.ts';
import { scrollToCurrentComment } from './commentList.ts';
import { formatTimestamp } from './formatTimestamp.ts';
import { getElement } from './getElement.ts';
import { getCurrentTimeMs, pauseVideo, subscribeToTime, unloadVideo } from './player.ts';
import { requestFeedback } from './requestFeedback.ts';
import { readAuthorName, saveAuthorName } from './storedAuthorName.ts';

type Field = HTMLInputElement | HTMLTextAreaElement;

const form = getElement('#comment-form', HTMLFormElement);
const textField = getElement('#comment-text', HTMLTextAreaElement);
const nameField = getElement('#author-name', HTMLInputElement);
const sendButton = getElement('#send-comment', HTMLButtonElement);
const errorLabel = getElement('#form-error', HTMLElement);
const announcement = getElement('#announcement', HTMLElement);

/** It changes only after a success, so a retry never adds a second comment. */
let idempotencyKey = generateIdempotencyKey();
let isSending = false;

/** `crypto.randomUUID` does not exist over plain HTTP. */
function generateIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint16Array(10)).join('-');
}

function hasUnsentText(): boolean {
  return textField.value.trim() !== '';
}

function renderSendButton(): void {
  sendButton.textContent = isSending ? 'Sending…' : `Comment at ${formatTimestamp(getCurrentTimeMs())}`;
}

function setSending(newIsSending: boolean): void {
  isSending = newIsSending;
  textField.readOnly = isSending;
  document.body.classList.toggle('is-sending', isSending);
  renderSendButton();
}

/** An empty `message` hides the error. */
function setError(message: string, invalidField?: Field): void {
  errorLabel.textContent = message;
  for (const field of [textField, nameField]) field.setAttribute('aria-invalid', String(field === invalidField));
  invalidField?.focus();
}

/** The fields have no `maxlength`, because it would silently shorten pasted text. */
function validateField(field: Field, emptyMessage: string): boolean {
  const { length } = field.value.trim();
  const maxLength = Number(field.dataset.maxLength);
  if (length > 0 && length <= maxLength) return true;
  const lengthMessage = `That’s ${length.toLocaleString('en-US')} characters. Keep it to ${maxLength.toLocaleString('en-US')}.`;
  setError(length === 0 ? emptyMessage : lengthMessage, field);
  return false;
}

function validateName(): boolean {
  return validateField(nameField, 'Add your name, so they know who this is from.');
}

/** Reloading shows why the link ended, but would discard unsent text. */
export function showLinkInactive(): void {
  unloadVideo();
  if (hasUnsentText()) setError('This link is no longer active. Copy your comment and send it another way.');
  else location.reload();
}

/** Resolves to whether the server stored `body`. */
async function postFeedback(routePath: string, body: CommentInput | DecisionInput): Promise<boolean> {
  saveAuthorName(body.authorName);
  setError('');
  announcement.textContent = '';
  setSending(true);
  const result = await requestFeedback(routePath, body);
  setSending(false);
  if (result.status === 'linkInactive') showLinkInactive();
  if (result.status === 'failed') setError(result.userMessage);
  return result.status === 'succeeded';
}

async function sendComment(): Promise<void> {
  if (isSending || !validateField(textField, 'Write your comment first.') || !validateName()) return;
  const comment = { idempotencyKey, authorName: nameField.value, text: textField.value, outputMs: getCurrentTimeMs() };
  if (!(await postFeedback('comments', comment))) return;
  idempotencyKey = generateIdempotencyKey();
  textField.value = '';
  announcement.textContent = 'Comment sent';
  scrollToCurrentComment();
}

/** Unsent text usually explains the decision, so it is sent first. */
async function sendDecision(status: DecisionInput['status']): Promise<void> {
  if (hasUnsentText()) await sendComment();
  if (isSending || hasUnsentText() || !validateName()) return;
  if (!(await postFeedback('decision', { status, authorName: nameField.value }))) return;
  announcement.textContent = status === 'approved' ? 'Approval sent' : 'Change request sent';
  getElement('#feedback-panel', HTMLElement).scrollTo({ top: 0 });
}

export function setUpFeedbackForm(): void {
  nameField.value ||= readAuthorName();
  subscribeToTime(renderSendButton);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void sendComment();
  });
  form.addEventListener('input', () => setError(''));
  textField.addEventListener('focus', pauseVideo);
  textField.addEventListener('keydown', ({ key, ctrlKey, metaKey }) => {
    if (key === 'Enter' && (ctrlKey || metaKey)) void sendComment();
  });
  getElement('#approve', HTMLButtonElement).addEventListener('click', () => void sendDecision('approved'));
  getElement('#request-changes', HTMLButtonElement).addEventListener(
    'click',
    () => void sendDecision('changesRequested'),
  );
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsentText()) event.preventDefault();
  });
}
