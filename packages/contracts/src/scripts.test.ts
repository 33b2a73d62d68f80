import { expect, it } from '@jest/globals';
import { countWords, fitsTargetLength } from './scripts.ts';

it.each([
  ['English', 'Don’t skip — the ramp-up 🔥', 4],
  ['Chinese', '深蹲之前不要拉伸。', 4],
  ['Japanese with a Latin word', 'iPhoneで朝に撮ります', 5],
  ['Korean', '스쿼트 전에 스트레칭하지 마세요', 4],
  ['Hindi', 'पहले वज़न उठाओ', 3],
  ['Thai', 'หยุดยืดเส้นก่อนยกน้ำหนัก', 5],
  ['empty text', ' \r\n', 0],
])('counts the words of %s', (_description, text, expectedWordCount) => {
  expect(countWords(text)).toBe(expectedWordCount);
});

it.each([
  [59, false],
  [60, true],
  [90, true],
  [91, false],
])('judges %d words as fitting 30 seconds: %s', (wordCount, isExpectedToFit) => {
  expect(fitsTargetLength([{ spokenText: 'word '.repeat(wordCount) }], 30)).toBe(isExpectedToFit);
});
