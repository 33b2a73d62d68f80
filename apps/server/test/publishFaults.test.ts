import { beforeAll, expect, it } from '@jest/globals';
import { runFaultScenario } from '../../../benchmarks/publish-faults/runFaultScenario.ts';

const PLAN = { seed: 1, postCount: 60, attemptsPerFaultSet: 6, killCount: 1, pauseMs: 15_000, timeoutMs: 180_000 };

let report;

beforeAll(async () => {
  report = await runFaultScenario(PLAN);
}, 2 * PLAN.timeoutMs);

it('meets request faults, a killed worker and a paused worker', () => {
  expect(report.requestFaultKinds).not.toEqual([]);
  expect(report).toMatchObject({ killCount: 1, pauseCount: 1 });
});

it('publishes no post twice', () => {
  expect(report.duplicatedPosts).toEqual([]);
});

it('leaves no post scheduled or publishing', () => {
  expect(report.pendingPosts).toEqual([]);
});

it('reports no result that contradicts the platform', () => {
  expect(report.misreportedPosts).toEqual([]);
});

it('publishes most posts with no user action', () => {
  const publishedPosts = report.posts.filter(({ result }) => result === 'published');
  expect(publishedPosts.length).toBeGreaterThan(PLAN.postCount / 2);
});
