import { buildPostSlot } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../../../dev/fakes/records/buildCut.ts';
import { buildPost } from '../../../../dev/fakes/records/buildPost.ts';
import { parseLocalTime } from '../../test/parseLocalTime.ts';
import { buildPostSource } from './exportedVideo.ts';
import { resolvePostSlots } from './resolvePostSlots.ts';

const SLOT_TIME = parseLocalTime('2027-01-21T18:00');
const exportedVideo = buildExportedIdea();
const { idea } = exportedVideo;
const buildPublishedPost = () =>
  buildPost({ state: 'published', publishedAt: SLOT_TIME, source: buildPostSource(exportedVideo) });

function resolveSlots(ideaIds, { posts = [], today = '2027-01-21' } = {}) {
  const postSlots = ideaIds.map((ideaId) => buildPostSlot({ scheduledAt: SLOT_TIME, ideaId }));
  return resolvePostSlots(
    { posts, weekPlans: [{ startDate: '2027-01-18', postSlots }], today },
    new Map([[idea.id, idea]]),
  );
}

it('marks a slot as missed after its day', () => {
  expect(resolveSlots([idea.id], { today: '2027-01-22' })).toMatchObject([{ status: 'missed' }]);
});

it('marks a slot as scheduled when a post of its idea is', () => {
  const posts = [buildPost({ state: 'scheduled', source: buildPostSource(exportedVideo) })];
  expect(resolveSlots([idea.id], { posts })).toMatchObject([{ status: 'scheduled' }]);
});

it('fills one empty slot with a video that went to two platforms', () => {
  const slots = resolveSlots([null, null], { posts: [buildPublishedPost(), buildPublishedPost()] });
  expect(slots).toMatchObject([{ status: 'published', idea }, { status: 'open' }]);
});

it('does not fill an empty slot with a video that has its own', () => {
  const slots = resolveSlots([null, idea.id], { posts: [buildPublishedPost()] });
  expect(slots).toMatchObject([{ status: 'open' }, { status: 'published' }]);
});

it('opens a slot whose idea was deleted', () => {
  expect(resolveSlots([crypto.randomUUID()])).toMatchObject([{ status: 'open', idea: null }]);
});

it('fills a slot whose idea was deleted with another video of that day', () => {
  expect(resolveSlots([crypto.randomUUID()], { posts: [buildPublishedPost()] })).toMatchObject([
    { status: 'published' },
  ]);
});
