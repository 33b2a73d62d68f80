import { expect, it } from '@jest/globals';
import { createSpeechTracker } from './createSpeechTracker.ts';

/** The sentences start at positions 0, 5 and 12. */
const SCRIPT = 'Stop stretching before you lift. Long holds tell your muscles to relax. Do three light sets instead.';

/** Returns a function that sends each word of a text as a partial result, and returns the last position. */
function setUpTracker(spokenText = SCRIPT) {
  const tracker = createSpeechTracker([{ spokenText }]);
  const words = [];
  const speakText = (text) =>
    text
      .split(' ')
      .map((word) => {
        words.push(word);
        return tracker.updatePosition(words);
      })
      .at(-1);
  return { tracker, speakText };
}

it.each([
  ['follows the script', 'stop stretching before', 3],
  ['passes a misheard word', 'stop scratching before you', 4],
  ['completes a sentence whose last word is misheard', 'stop stretching before you left', 5],
  ['waits during an ad-lib that has script words', 'stop stretching before you lift I swear to you it works', 5],
  ['waits during a long ad-lib', `stop stretching before you lift${' blah'.repeat(30)}`, 5],
  ['resumes at the first word after an ad-lib', 'stop stretching before you lift I really mean it long', 6],
  [
    'goes back when a sentence is restarted',
    'stop stretching before you lift long holds tell your sorry long holds',
    7,
  ],
  ['catches up after a skipped sentence', 'stop stretching before you lift do 3', 14],
])('%s', (_description, text, expectedPosition) => {
  expect(setUpTracker().speakText(text)).toBe(expectedPosition);
});

it('undoes a jump when the recognizer revises its words', () => {
  const { tracker } = setUpTracker();
  tracker.updatePosition(['stop', 'stretching', 'do', 'three']);
  expect(tracker.updatePosition(['stop', 'stretching', 'before'])).toBe(3);
});

it('needs four words to jump to a distant sentence', () => {
  const { speakText } = setUpTracker(`${'Wait for it. '.repeat(20)}${SCRIPT}`);
  expect([speakText('long holds tell'), speakText('your')]).toEqual([0, 69]);
});

it('continues from a seek, whatever was said before it', () => {
  const { tracker, speakText } = setUpTracker();
  speakText('stop stretching before you lift long holds');
  tracker.seekTo(0);
  expect(speakText('stop')).toBe(1);
});

it('follows a repeated line to its next occurrence', () => {
  expect(setUpTracker('Never give up. Never give up. Ever.').speakText('never give up never give')).toBe(5);
});

it('counts each character of a Chinese word', () => {
  expect(setUpTracker('举重之前不要拉伸。').speakText('举重 之前')).toBe(4);
});

it('stays at the start of an empty script', () => {
  expect(setUpTracker('').speakText('hello there')).toBe(0);
});
