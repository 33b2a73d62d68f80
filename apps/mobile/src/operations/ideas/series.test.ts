import { buildBrand } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { buildPostSource } from '../../domain/exportedVideo.ts';
import { deleteSeries, ensureSeries } from './series.ts';
import { setIdeaSeries } from './updateIdea.ts';

const series = { id: crypto.randomUUID(), name: 'Café myths' };
const video = buildExportedIdea();
const post = buildPost({ source: buildPostSource(video), state: 'published' });

const createLibrary = () =>
  createTestRuntime({ seed: { brands: [buildBrand({ series: [series] })], ideas: [video.idea], posts: [post] } });

it('reuses a series whose name differs in letter case, accents and spacing', () => {
  expect(ensureSeries(createLibrary().runtime, '  cafe   MYTHS ')).toBe(series.id);
});

it('moves the posts of an idea to its series', () => {
  const { runtime, store } = createLibrary();
  setIdeaSeries(runtime, video.idea.id, series.id);
  expect(store.getState().posts.get(post.id).source.seriesId).toBe(series.id);
});

it('leaves no reference to a deleted series', () => {
  const { runtime, device } = createLibrary();
  setIdeaSeries(runtime, video.idea.id, series.id);
  deleteSeries(runtime, series.id);
  expect([...device.disk.values.values()].join()).not.toContain(series.id);
});
