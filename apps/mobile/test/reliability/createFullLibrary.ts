import { buildAccount } from '../../../../dev/fakes/records/buildAccount.ts';
import { buildBrands, buildPostSlot } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildFilmSlot } from '../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildLinkedAccount, buildPost } from '../../../../dev/fakes/records/buildPost.ts';
import {
  buildMeasuredPost,
  buildPostMetrics,
  buildRetentionCurve,
} from '../../../../dev/fakes/records/buildPostMetrics.ts';
import { buildReviewComment, buildReviewLink } from '../../../../dev/fakes/records/buildReviewLink.ts';
import { buildTake } from '../../../../dev/fakes/records/buildTake.ts';
import { buildVoiceSignal } from '../../../../dev/fakes/records/buildVideoHookDeck.ts';
import { seedStore } from '../../../../dev/fakes/records/seedStore.ts';
import { createCaptureDraft } from '../../src/domain/captureDraft.ts';
import { copyCutEdit } from '../../src/domain/cut.ts';
import { buildPostSource } from '../../src/domain/exportedVideo.ts';
import { getIdeaDirectory } from '../../src/domain/filePath.ts';
import { SESSION_TOKEN_KEY } from '../../src/operations/account/sessionToken.ts';
import { DEFAULT_VALUES } from '../../src/store/storeSchema.ts';
import { createCutFixture } from '../createCutFixture.ts';

/** A Studio user's disk with two brands and one idea that has everything, and the records that tests refer to. */
export async function createFullLibrary() {
  const { store, device, take, getIdeaCut } = await createCutFixture();
  const { idea: cutIdea, cut } = getIdeaCut();
  const [script] = cutIdea.scripts;
  const directory = getIdeaDirectory(cutIdea.id);

  const unusedTake = buildTake(script, { takeNumber: 2, videoPath: `${directory}/takes/2.mov`, thumbnailPath: null });
  const reshoot = buildTake(script, {
    reshootTarget: { originalTakeId: take.id, beatIndex: 1 },
    durationMs: take.durationMs,
    videoPath: `${directory}/takes/reshoot.mov`,
    thumbnailPath: null,
  });
  const cutExport = {
    id: crypto.randomUUID(),
    createdAt: cut.createdAt,
    videoPath: `${directory}/exports/first-cut.mp4`,
    thumbnailPath: null,
    durationMs: 3000,
    byteCount: 1,
    edit: copyCutEdit({ ...cut, isZoomEnabled: false }),
  };
  const series = { id: crypto.randomUUID(), name: 'Gym myths' };
  const idea = {
    ...cutIdea,
    seriesId: series.id,
    takes: [take, unusedTake, reshoot],
    cuts: [{ ...cut, exports: [cutExport] }],
    filmSlots: [buildFilmSlot()],
  };

  const source = buildPostSource({ idea, cut, cutExport });
  const draftPost = buildPost({ source });
  const metrics = buildPostMetrics({ retentionCurve: buildRetentionCurve([[0, 1, 0.5]], true) });
  const publishedPost = buildMeasuredPost({ source, metrics });
  const postSlot = buildPostSlot({ ideaId: idea.id });
  const openSlot = buildPostSlot({ scheduledAt: '2027-01-22T18:00:00.000Z' });
  const [brand, otherBrand] = buildBrands(2);
  const weekPlans = [{ startDate: '2027-01-18', postSlots: [postSlot, openSlot] }];

  seedStore(store, {
    ...DEFAULT_VALUES,
    profile: store.getState().profile,
    account: buildAccount({ tier: 'studio', linkedAccounts: [buildLinkedAccount()], availablePlatforms: ['youtube'] }),
    lifetimeCounts: { ideaCount: 1, firstCutCount: 1 },
    captureDraft: { ...createCaptureDraft(crypto.randomUUID(), openSlot.id), text: 'Rest three minutes between sets.' },
    brands: [
      { ...brand, series: [series], weekPlans, voiceSignals: [buildVoiceSignal({ ideaId: idea.id })] },
      otherBrand,
    ],
    ideas: [idea],
    posts: [draftPost, publishedPost],
    reviewLinks: [buildReviewLink({ ...source, comments: [buildReviewComment()] })],
  });
  const { disk } = device;
  disk.secrets.set(SESSION_TOKEN_KEY, 'session');
  for (const path of [take.thumbnailPath, unusedTake.videoPath, reshoot.videoPath, cutExport.videoPath])
    disk.files.set(path, new Uint8Array(1));

  const ids = { ...source, scriptId: script.id, videoHookId: script.videoHookId, postSlotId: postSlot.id };
  return { disk, ids, idea, take, reshoot, draftPost, publishedPost, otherBrand };
}

export function copyDisk(disk) {
  return { ...disk, values: new Map(disk.values), secrets: new Map(disk.secrets), files: new Map(disk.files) };
}
