import { canTrackScript } from './canTrackScript.ts';
import { splitPrompterWords } from './prompterWords.ts';

it.each([
  ['Thai', false, 'หยุดยืดกล้ามเนื้อก่อนยกน้ำหนัก'],
  ['Lao', false, 'ສະບາຍດີທຸກຄົນ'],
  ['Burmese', false, 'မင်္ဂလာပါ'],
  ['Khmer', false, 'សួស្តីអ្នកទាំងអស់គ្នា'],
  ['Thai with a Latin name', false, 'วันนี้เรามาลอง iPhone กัน'],
  ['English with a Thai word', true, 'Say สวัสดี when you walk in.'],
  ['Japanese', true, '今日は筋トレの話です。'],
])('reports %s as trackable: %s', (_language, expected, spokenText) => {
  expect(canTrackScript(splitPrompterWords([{ spokenText }]))).toBe(expected);
});
