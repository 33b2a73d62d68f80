import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { createCheckpoint, scaleCheckpoint } from './createCheckpoint.ts';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('neither waits nor reports progress within a time slice', async () => {
  const onProgress = jest.fn();
  await createCheckpoint({ onProgress })(0.5);
  expect(onProgress).not.toHaveBeenCalled();
});

it('yields to the event loop and reports progress after a time slice', async () => {
  const events = [];
  const checkpoint = createCheckpoint({ onProgress: (progress) => events.push(progress) });
  jest.advanceTimersByTime(20);
  setTimeout(() => events.push('timer'), 0);
  await Promise.all([checkpoint(0.5), jest.runAllTimersAsync()]);
  expect(events).toEqual(['timer', 0.5]);
});

it("maps a stage's progress to its share of the task", async () => {
  const checkpoint = jest.fn();
  await scaleCheckpoint(checkpoint, 0.5, 1)(0.5);
  expect(checkpoint).toHaveBeenCalledWith(0.75);
});
