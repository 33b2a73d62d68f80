import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { buildFilmedIdea, buildTake } from '../../../../../dev/fakes/records/buildTake.ts';
import { createPublishingContext, SOURCE, VIDEO } from '../../../test/createPublishingContext.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { deleteTake } from './deleteTake.ts';

/** Deletes the idea's first take. */
async function runDeletion(idea, { posts = [], isConfirmed = true } = {}) {
  const { runtime, store, device } = createTestRuntime({ seed: { ideas: [idea], posts } });
  device.disk.files.set(idea.takes[0].videoPath, new Uint8Array(1));
  device.system.dialogAnswers.isConfirmed = isConfirmed;
  const result = await deleteTake(runtime, idea, idea.takes[0]);
  return { result, device, state: store.getState(), storedIdea: store.getState().ideas.get(idea.id) };
}

function runDeletionWithPost(state) {
  const { idea, cut, cutExport } = buildExportedIdea();
  const source = {
    ideaId: idea.id,
    cutId: cut.id,
    cutExportId: cutExport.id,
    ideaTitle: '',
    videoHookType: null,
    seriesId: null,
  };
  return runDeletion(idea, { posts: [buildPost({ source, state })] });
}

it('deletes the video file', async () => {
  const { device } = await runDeletion(buildFilmedIdea().idea);
  expect(device.disk.files.size).toBe(0);
});

it('does not ask about a take that no cut uses', async () => {
  const { device } = await runDeletion(buildFilmedIdea().idea);
  expect(device.system.shownDialogs).toEqual([]);
});

it('selects the newest remaining take', async () => {
  const { idea, script, take } = buildFilmedIdea();
  const takes = [take, buildTake(script, { takeNumber: 2 }), buildTake(script, { takeNumber: 3 })];
  const { storedIdea } = await runDeletion({ ...idea, takes });
  expect(storedIdea.scripts[0].selectedTakeId).toBe(takes[2].id);
});

it('deletes the reshoots of the take', async () => {
  const { idea, script, take } = buildFilmedIdea();
  const reshoot = buildTake(script, { reshootTarget: { originalTakeId: take.id, beatIndex: 0 } });
  expect((await runDeletion({ ...idea, takes: [take, reshoot] })).storedIdea.takes).toEqual([]);
});

it('deletes the cut of the take after a confirmation', async () => {
  const { storedIdea } = await runDeletion(buildExportedIdea().idea);
  expect(storedIdea).toMatchObject({ takes: [], cuts: [] });
});

it('changes nothing when the confirmation is declined', async () => {
  const { idea } = buildExportedIdea();
  const { storedIdea } = await runDeletion(idea, { isConfirmed: false });
  expect(storedIdea).toEqual(idea);
});

it('refuses while a scheduled post depends on the take', async () => {
  expect((await runDeletionWithPost('scheduled')).result).toBe('hasPendingPost');
});

it('refuses while the confirmation of a post is still queued', async () => {
  const post = buildPost({ source: SOURCE });
  const { runtime, confirmPost } = createPublishingContext({ posts: [post] });
  confirmPost(post);
  expect(await deleteTake(runtime, VIDEO.idea, VIDEO.idea.takes[0])).toBe('hasPendingPost');
});

it('deletes a draft post of the cut', async () => {
  expect((await runDeletionWithPost('draft')).state.posts.size).toBe(0);
});

it('keeps a published post of the cut', async () => {
  expect((await runDeletionWithPost('published')).state.posts.size).toBe(1);
});
