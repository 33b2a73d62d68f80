import { formatClockTime, setClockFormatSource } from './clockTime.ts';

it.each([
  [false, '2027-01-21T18:05', '6:05 PM'],
  [false, '2027-01-21T00:30', '12:30 AM'],
  [true, '2027-01-21T18:05', '18:05'],
  [true, '2027-01-21T00:30', '00:30'],
])('with uses24HourClock %s, formats %s as %s', (uses24HourClock, localTime, expectedText) => {
  setClockFormatSource(() => uses24HourClock);
  expect(formatClockTime(localTime)).toBe(expectedText);
});
