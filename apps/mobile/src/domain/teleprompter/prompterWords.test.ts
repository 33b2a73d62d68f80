import { findBeatStartIndex, findRewindIndex, splitPrompterWords } from './prompterWords.ts';

const splitBeats = (...spokenTexts) => splitPrompterWords(spokenTexts.map((spokenText) => ({ spokenText })));

describe('splitPrompterWords', () => {
  it.each([
    ['ignores extra white space', '  Stop \r\n stretching. ', ['Stop', 'stretching.']],
    ['joins a dash to the word before it', 'Stop — now', ['Stop —', 'now']],
    ['joins a leading emoji to the word after it', '💪 Lift heavy', ['💪 Lift', 'heavy']],
    ['splits Chinese into pairs of characters', '不要拉伸。', ['不要', '拉伸。']],
  ])('%s', (_name, spokenText, expectedTexts) => {
    expect(splitBeats(spokenText).map((word) => word.text)).toEqual(expectedTexts);
  });

  it('marks every word of a placeholder', () => {
    const words = splitBeats('I lost [your number] pounds');
    expect(words.filter((word) => word.isPlaceholder).map((word) => word.text)).toEqual(['[your', 'number]']);
  });
});

it('starts a beat without words at the next spoken word', () => {
  expect(findBeatStartIndex(splitBeats('one two', '', 'three'), 1)).toBe(2);
});

describe('findRewindIndex', () => {
  const words = splitBeats('a b c', 'd e f g', 'h i j k');

  it('returns to the start of the current beat', () => {
    expect(findRewindIndex(words, 10)).toBe(7);
  });

  it('returns to the previous beat from the start of a beat', () => {
    expect(findRewindIndex(words, 8)).toBe(3);
  });
});
