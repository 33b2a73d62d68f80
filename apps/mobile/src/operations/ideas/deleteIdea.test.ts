import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrand, buildPostSlot } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { buildPostSource } from '../../domain/exportedVideo.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import { deleteIdea } from './deleteIdea.ts';

const video = buildExportedIdea();
const { idea } = video;
const otherIdea = buildIdea();
const account = buildAccount();
const source = buildPostSource(video);

const createLibrary = (seed) => createTestRuntime({ seed: { ideas: [idea, otherIdea], account, ...seed } });
const listPayloads = (store) => [...store.getState().queuedRequests.values()].map(({ payload }) => payload);

it('deletes only that idea', () => {
  const { runtime, store } = createLibrary();
  deleteIdea(runtime, idea.id);
  expect([...store.getState().ideas.keys()]).toEqual([otherIdea.id]);
});

it('deletes its files', async () => {
  const { runtime, device } = createLibrary();
  const otherPath = `documents/ideas/${otherIdea.id}/memo.m4a`;
  for (const path of [`documents/ideas/${idea.id}/takes/1.mov`, `cache/ideas/${idea.id}/frame.jpg`, otherPath])
    await runtime.services.files.writeText(path, 'media');
  deleteIdea(runtime, idea.id);
  expect([...device.disk.files.keys()]).toEqual([otherPath]);
});

it('drops its queued generations', () => {
  const { runtime, store } = createLibrary();
  for (const { id } of [idea, otherIdea])
    runtime.requestQueue.enqueueRequest(id, { type: 'generateVideoHooks', ideaId: id });
  deleteIdea(runtime, idea.id);
  expect(listPayloads(store)).toEqual([{ type: 'generateVideoHooks', ideaId: otherIdea.id }]);
});

it('deletes its draft posts and keeps its published posts', () => {
  const publishedPost = buildPost({ source, state: 'published' });
  const { runtime, store } = createLibrary({ posts: [buildPost({ source }), publishedPost] });
  deleteIdea(runtime, idea.id);
  expect([...store.getState().posts.keys()]).toEqual([publishedPost.id]);
});

it('cancels its scheduled posts', () => {
  const post = buildPost({ source, state: 'scheduled', revision: 1, userId: account.userId });
  const { runtime, store } = createLibrary({ posts: [post] });
  deleteIdea(runtime, idea.id);
  expect(listPayloads(store)).toMatchObject([{ type: 'cancelPost', postId: post.id }]);
});

it('empties its week plan slot', () => {
  const postSlots = [idea, otherIdea].map(({ id }) => buildPostSlot({ ideaId: id }));
  const { runtime, store } = createLibrary({
    brands: [buildBrand({ weekPlans: [{ startDate: '2027-01-18', postSlots }] })],
  });
  deleteIdea(runtime, idea.id);
  expect(selectActiveBrand(store.getState()).weekPlans[0].postSlots).toMatchObject([
    { ideaId: null },
    { ideaId: otherIdea.id },
  ]);
});

it('deletes its voice signals', () => {
  const voiceSignals = [idea, otherIdea].map(({ id, createdAt }) => ({
    id: crypto.randomUUID(),
    kind: 'keep',
    createdAt,
    ideaId: id,
    targetId: crypto.randomUUID(),
    videoHookType: 'stat',
    tone: null,
  }));
  const { runtime, store } = createLibrary({ brands: [buildBrand({ voiceSignals })] });
  deleteIdea(runtime, idea.id);
  expect(selectActiveBrand(store.getState()).voiceSignals).toMatchObject([{ ideaId: otherIdea.id }]);
});

it('does not refund a free idea', () => {
  const { runtime, store } = createLibrary({ lifetimeCounts: { ideaCount: 5, firstCutCount: 0 } });
  deleteIdea(runtime, idea.id);
  expect(store.getState().lifetimeCounts.ideaCount).toBe(5);
});
