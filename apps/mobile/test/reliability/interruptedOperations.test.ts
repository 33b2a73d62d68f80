import { deleteAccountRoute } from '@creator/contracts/accountApi';
import { generateScriptRoute, generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { cancelPostRoute, confirmPostRoute } from '@creator/contracts/postsApi';
import { waitFor } from '@testing-library/react-native';
import { createFakeDisk } from '../../../../dev/fakes/device/createFakeStorage.ts';
import { buildBrand, buildProfile } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildLinkedAccount, buildScheduledPost } from '../../../../dev/fakes/records/buildPost.ts';
import { CLEANUP_CATEGORIES } from '../../src/domain/planCleanup.ts';
import { deleteAccount, resolvePendingDeletion } from '../../src/operations/account/deleteAccount.ts';
import { readSessionToken } from '../../src/operations/account/sessionToken.ts';
import { signIn } from '../../src/operations/account/signIn.ts';
import { signOut } from '../../src/operations/account/signOut.ts';
import { deleteBrand } from '../../src/operations/brands/deleteBrand.ts';
import { createBrand } from '../../src/operations/brands/saveBrand.ts';
import { saveProfileAnswers } from '../../src/operations/brands/saveProfileAnswers.ts';
import { discardDraft } from '../../src/operations/capture/captureDraft.ts';
import { saveDraftAsIdea } from '../../src/operations/capture/saveDraftAsIdea.ts';
import { startMemoRecording } from '../../src/operations/capture/startMemoRecording.ts';
import { exportCut } from '../../src/operations/first-cut/exportCut.ts';
import { findCut } from '../../src/operations/first-cut/findCut.ts';
import { processTake } from '../../src/operations/first-cut/processTake.ts';
import { requestGeneration } from '../../src/operations/generation/requestGeneration.ts';
import { deleteIdea } from '../../src/operations/ideas/deleteIdea.ts';
import { moveIdeaToBrand } from '../../src/operations/ideas/moveIdeaToBrand.ts';
import { deleteSeries } from '../../src/operations/ideas/series.ts';
import { setIdeaText } from '../../src/operations/ideas/updateIdea.ts';
import { completeOnboarding } from '../../src/operations/planning/completeOnboarding.ts';
import { cancelPost } from '../../src/operations/publishing/cancelPost.ts';
import { confirmPost } from '../../src/operations/publishing/confirmPost.ts';
import { enqueueLinkCreation } from '../../src/operations/review/createReviewLink.ts';
import { requestRewrite, requestScript } from '../../src/operations/scripts/requestScript.ts';
import { cleanUpStorage } from '../../src/operations/storage/cleanUpStorage.ts';
import { deleteLocalData } from '../../src/operations/storage/deleteLocalData.ts';
import { deleteReshoot, deleteTake } from '../../src/operations/takes/deleteTake.ts';
import { saveTake } from '../../src/operations/takes/saveTake.ts';
import { setVideoHookState } from '../../src/operations/video-hooks/updateVideoHook.ts';
import { copyDisk, createFullLibrary } from './createFullLibrary.ts';
import { launchApp, OTHER_SESSION, sendQueuedRequests } from './launchApp.ts';
import { listInconsistencies } from './listInconsistencies.ts';

const ANSWERS = { ...buildProfile(), niche: 'food', topics: 'Meal prep', postsPerWeek: 3 };
const TASK_OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

let library;
beforeAll(async () => {
  library = await createFullLibrary();
});

const getIdea = ({ store }) => store.getState().ideas.get(library.idea.id);
const recordMemo = (runtime) => {
  const recording = startMemoRecording(runtime, null, () => undefined);
  recording.requestStop('finished');
  return recording.outcome;
};
const processReshoot = (runtime) => processTake(runtime, library.idea, library.reshoot, TASK_OPTIONS);
const countIdempotencyKeys = (api, route) =>
  new Set(api.listRequests(route).map(({ body }) => body.idempotencyKey)).size;

function schedulePost({ store }) {
  const post = buildScheduledPost({ id: library.draftPost.id, source: library.draftPost.source });
  store.saveRecord('posts', post);
  return post;
}

function confirmDraft(runtime) {
  const { options, scheduledAt } = buildScheduledPost();
  const choices = { text: library.draftPost, options, scheduledAt, linkedAccount: buildLinkedAccount() };
  confirmPost(runtime, library.draftPost.id, choices);
}

async function recordTake(runtime, { scriptId, scriptVersionId, reshootTarget }) {
  const { files } = runtime.services;
  await files.writeText('cache/recording.mov', 'mov');
  const subject = { ideaId: library.idea.id, scriptId, scriptVersionId, reshootTarget };
  const videoUri = files.getUri('cache/recording.mov');
  await saveTake(runtime, { ...subject, videoUri, source: 'frontCamera', wasInterrupted: false });
}

/** `prepare` runs to its end, `run` is stopped, and `verify` follows the restart and the sending of queued requests. */
const OPERATIONS = {
  onboarding: { isNewInstall: true, run: (runtime) => completeOnboarding(runtime, ANSWERS) },
  'changing the profile': { run: (runtime) => saveProfileAnswers(runtime, ANSWERS) },
  'recording a memo': { run: recordMemo },
  'discarding a memo': { prepare: recordMemo, run: discardDraft },
  'saving an idea': {
    prepare: recordMemo,
    run: saveDraftAsIdea,
    verify: ({ store }) => {
      const { ideas, captureDraft, lifetimeCounts } = store.getState();
      expect([ideas.size, lifetimeCounts.ideaCount]).toEqual(captureDraft ? [1, 1] : [2, 2]);
    },
  },
  'renaming an idea': { run: (runtime) => setIdeaText(runtime, library.idea.id, { ...library.idea, title: 'New' }) },
  'storing a deck': {
    prepare: (runtime) => requestGeneration(runtime, { type: 'generateVideoHooks', ideaId: library.idea.id }),
    run: sendQueuedRequests,
    verify: (runtime, api) => {
      expect(getIdea(runtime).videoHooks).toHaveLength(library.idea.videoHooks.length + 9);
      expect(countIdempotencyKeys(api, generateVideoHooksRoute)).toBe(1);
    },
  },
  'storing a script': {
    prepare: (runtime) => {
      const { ideaId, videoHookId } = library.ids;
      return requestScript(runtime, { ideaId, videoHookId }, { tone: 'teacher', lengthSeconds: 30 });
    },
    run: sendQueuedRequests,
    verify: (runtime, api) => {
      expect(getIdea(runtime).scripts).toHaveLength(2);
      expect(countIdempotencyKeys(api, generateScriptRoute)).toBe(1);
    },
  },
  'storing a rewrite': {
    prepare: (runtime) => requestRewrite(runtime, library.ids, 'reshape'),
    run: sendQueuedRequests,
    verify: (runtime, api) => {
      expect(getIdea(runtime).scripts[0].previousVersions).toHaveLength(1);
      expect(countIdempotencyKeys(api, generateScriptRoute)).toBe(1);
    },
  },
  'a swipe': { run: (runtime) => setVideoHookState(runtime, library.ids, 'skipped') },
  'saving a take': { run: (runtime) => recordTake(runtime, library.take) },
  'saving a reshoot': { run: (runtime) => recordTake(runtime, library.reshoot) },
  'deleting a take with its cut': { run: (runtime) => deleteTake(runtime, library.idea, library.take) },
  'deleting a reshoot that the cut uses': {
    prepare: processReshoot,
    run: (runtime) => deleteReshoot(runtime, getIdea(runtime), library.reshoot),
  },
  'processing a take': { run: (runtime) => processTake(runtime, library.idea, library.take, TASK_OPTIONS) },
  'processing a reshoot': { run: processReshoot },
  'exporting a cut for the first time': {
    prepare: ({ store }) => {
      store.deleteRecord('posts', library.draftPost.id);
      store.updateRecord('ideas', library.idea.id, ({ cuts }) => void (cuts[0].exports = []));
      store.updateValue('lifetimeCounts', (counts) => void (counts.firstCutCount = 0));
    },
    run: (runtime) => exportCut(runtime, findCut(runtime.store.getState(), library.ids), TASK_OPTIONS),
    verify: (runtime) => {
      const { firstCutCount } = runtime.store.getState().lifetimeCounts;
      expect(firstCutCount).toBeLessThanOrEqual(getIdea(runtime).cuts[0].exports.length);
    },
  },
  'confirming a post': {
    run: (runtime) => {
      confirmDraft(runtime);
      return sendQueuedRequests(runtime);
    },
    verify: ({ store }, api) => {
      const confirmations = new Set(api.listRequests(confirmPostRoute).map((request) => JSON.stringify(request)));
      const { state } = store.getState().posts.get(library.draftPost.id);
      expect(confirmations.size).toBe(state === 'scheduled' ? 1 : 0);
    },
  },
  'cancelling a post': {
    prepare: (runtime) => cancelPost(runtime, schedulePost(runtime)),
    run: sendQueuedRequests,
    verify: ({ store }) => {
      expect([...store.getState().posts.values()].map(({ state }) => state)).toEqual(['published', 'draft']);
    },
  },
  'creating a review link': {
    prepare: (runtime) => {
      const { ideaId, cutId, cutExportId } = library.ids;
      enqueueLinkCreation(runtime, { ideaId, cutId, cutExportId });
    },
    run: sendQueuedRequests,
    verify: ({ store }) => expect(store.getState().reviewLinks.size).toBe(2),
  },
  'deleting an idea with a queued post': {
    prepare: confirmDraft,
    run: (runtime) => deleteIdea(runtime, library.idea.id),
  },
  'deleting an idea with a queued cancellation': {
    prepare: (runtime) => cancelPost(runtime, schedulePost(runtime)),
    run: (runtime) => deleteIdea(runtime, library.idea.id),
    verify: (_runtime, api) => expect(api.listRequests(cancelPostRoute)).toHaveLength(1),
  },
  'moving an idea': {
    prepare: ({ store }) => store.deleteRecord('posts', library.publishedPost.id),
    run: (runtime) => moveIdeaToBrand(runtime, library.idea.id, library.otherBrand.id),
  },
  'deleting a series': { run: (runtime) => deleteSeries(runtime, library.idea.seriesId) },
  'creating a brand': { run: (runtime) => createBrand(runtime, buildBrand({ name: 'Third' })) },
  'deleting a brand': { prepare: schedulePost, run: (runtime) => deleteBrand(runtime, library.idea.brandId) },
  'storage cleanup': {
    prepare: ({ store }) => store.deleteRecord('posts', library.draftPost.id),
    run: (runtime) => cleanUpStorage(runtime, CLEANUP_CATEGORIES),
  },
  'signing in as another user': {
    run: signIn,
    verify: async (runtime) => {
      const { userId, isSessionExpired } = runtime.store.getState().account;
      const isOwnToken =
        (userId === OTHER_SESSION.userId) === ((await readSessionToken(runtime)) === OTHER_SESSION.sessionToken);
      expect(isOwnToken || isSessionExpired).toBe(true);
    },
  },
  'signing out': { run: signOut },
  'deleting the account': {
    prepare: schedulePost,
    run: deleteAccount,
    verify: async (runtime, api) => {
      await resolvePendingDeletion(runtime);
      const hasScheduledPost = [...runtime.store.getState().posts.values()].some(({ state }) => state === 'scheduled');
      expect(hasScheduledPost).toBe(api.listRequests(deleteAccountRoute).length === 0);
    },
  },
  'deleting local data': {
    prepare: schedulePost,
    run: deleteLocalData,
    verify: ({ store }) => expect(store.getState().lifetimeCounts).toEqual({ ideaCount: 1, firstCutCount: 1 }),
  },
};

/** Runs the operation on a disk that fails after `writeCount` writes, and then launches the app again on that disk. */
async function interruptOperation({ isNewInstall, prepare, run }, writeCount) {
  const disk = isNewInstall ? createFakeDisk() : copyDisk(library.disk);
  const { runtime, api } = launchApp(disk);
  await prepare?.(runtime);
  disk.remainingWriteCount = writeCount;
  try {
    await run(runtime);
  } catch (error) {
    if (disk.remainingWriteCount >= 0) throw error;
  }
  const wasInterrupted = disk.remainingWriteCount < 0;
  const context = launchApp({ ...copyDisk(disk), remainingWriteCount: Infinity }, api);
  // The launch recovers a recording asynchronously.
  await waitFor(() => expect(context.store.getState().captureDraft?.recording).toBeFalsy(), { interval: 1 });
  return { ...context, wasInterrupted };
}

it.each(Object.entries(OPERATIONS))('keeps the library consistent after any write of %s', async (_name, operation) => {
  for (let writeCount = 0; ; writeCount++) {
    const { runtime, store, device, api, wasInterrupted } = await interruptOperation(operation, writeCount);
    const atLaunch = listInconsistencies(store.getState(), device.disk);
    await sendQueuedRequests(runtime);
    const afterSending = listInconsistencies(store.getState(), device.disk);
    expect({ writeCount, atLaunch, afterSending }).toEqual({ writeCount, atLaunch: [], afterSending: [] });
    await operation.verify?.(runtime, api);
    if (!wasInterrupted) {
      expect(writeCount).toBeGreaterThan(1);
      return;
    }
  }
});
