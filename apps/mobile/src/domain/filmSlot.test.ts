import { suggestFilmingTime } from './filmSlot.ts';

it.each([
  ['2027-01-21T02:10', '2027-01-21T10:00'],
  ['2027-01-21T09:41', '2027-01-21T11:00'],
  ['2027-01-21T23:30', '2027-01-22T10:00'],
])('at %s suggests filming at %s', (now, expectedTime) => {
  expect(suggestFilmingTime(new Date(now))).toEqual(new Date(expectedTime));
});
