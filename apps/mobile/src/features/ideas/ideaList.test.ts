import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { buildIdeaList, searchIdeas } from './ideaList.ts';

const series = { id: crypto.randomUUID(), name: 'Sunday baking' };
const describeIdea = (title, day) => ({
  title,
  summary: '',
  transcript: '',
  createdAt: `2027-01-${day}T08:00:00.000Z`,
});
const ideas = [
  buildIdea({ ...describeIdea('Crème brûlée', 10), seriesId: series.id }),
  buildScriptedIdea(describeIdea('Don’t stretch', 11)).idea,
  buildIdea(describeIdea('Berlin Straße', 12)),
];
const listTitles = (items) => items.map(({ idea }) => idea.title);

it.each([
  ['CREME brulee', ['Crème brûlée']],
  ['  brûlée   crème ', ['Crème brûlée']],
  ["don't", ['Don’t stretch']],
  ['strasse', ['Berlin Straße']],
  ['#baking', ['Crème brûlée']],
  ['leg day', ['Don’t stretch']],
  ['creme berlin', []],
  ['(.*', []],
])('searches for "%s"', (query, expectedTitles) => {
  expect(listTitles(searchIdeas(buildIdeaList(ideas, [], 'newest'), query, [series]))).toEqual(expectedTitles);
});

it.each([
  ['newest', ['Berlin Straße', 'Don’t stretch', 'Crème brûlée']],
  ['oldest', ['Crème brûlée', 'Don’t stretch', 'Berlin Straße']],
  ['progress', ['Don’t stretch', 'Berlin Straße', 'Crème brûlée']],
  ['title', ['Berlin Straße', 'Crème brûlée', 'Don’t stretch']],
])('sorts by %s', (sortOrder, expectedTitles) => {
  expect(listTitles(buildIdeaList(ideas, [], sortOrder))).toEqual(expectedTitles);
});
