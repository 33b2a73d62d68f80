import { appendTopic, areTopicsValid, parseTopics } from './topics.ts';

it.each([
  ['  protein ,home   gyms. ', ['protein', 'home gyms']],
  ['- Protein\r\n- Recovery\r\n', ['Protein', 'Recovery']],
  ['#protein #mobility', ['protein', 'mobility']],
  ['Protein, PROTEIN', ['Protein']],
  ['squats, rows, and rest days', ['squats', 'rows', 'rest days']],
  ['C#, 10,000 steps', ['C#', '10,000 steps']],
  ['筋トレ、食事', ['筋トレ', '食事']],
  ['lifting 💪', ['lifting 💪']],
])('parses %j', (text, expectedTopics) => {
  expect(parseTopics(text)).toEqual(expectedTopics);
});

it('appends a topic after one comma', () => {
  expect(appendTopic('Protein, ', 'Recovery')).toBe('Protein, Recovery');
});

it('refuses text that has only punctuation', () => {
  expect(areTopicsValid(' , ... ')).toBe(false);
});
