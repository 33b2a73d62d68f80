import { buildPostMetrics } from '../../../../dev/fakes/records/buildPostMetrics.ts';
import { decodeRetentionCurve, getLatestViewCount } from './postMetrics.ts';

it('has no view count before the first snapshot', () => {
  expect(getLatestViewCount({ metrics: buildPostMetrics({ viewSnapshots: [] }) })).toBeNull();
});

it('treats a reported zero as a view count', () => {
  expect(getLatestViewCount({ metrics: buildPostMetrics({ viewCount: 0 }) })).toBe(0);
});

it('retains a retention curve to a tenth of a percent', () => {
  const metrics = buildPostMetrics({ retentionCurve: [{ positionRatio: 0.07, viewerRatio: 1.23456 }] });
  expect(decodeRetentionCurve(metrics)).toEqual([{ positionRatio: 0.07, viewerRatio: 1.235 }]);
});
