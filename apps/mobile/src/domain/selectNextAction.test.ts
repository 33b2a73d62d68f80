import { buildExportedIdea } from '../../../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { buildPost } from '../../../../dev/fakes/records/buildPost.ts';
import { buildScriptedIdea, buildVideoHook } from '../../../../dev/fakes/records/buildScript.ts';
import { buildFilmedIdea } from '../../../../dev/fakes/records/buildTake.ts';
import { parseLocalTime } from '../../test/parseLocalTime.ts';
import { buildPostSource } from './exportedVideo.ts';
import { selectNextAction } from './selectNextAction.ts';

const buildIdeaToFilm = (localTime, overrides) =>
  buildScriptedIdea({ filmSlots: [buildFilmSlot({ scheduledAt: parseLocalTime(localTime), ...overrides })] }).idea;

const capturedIdea = buildIdea();
const keptIdea = buildIdea({ videoHooks: [buildVideoHook()] });
const scriptedIdea = buildScriptedIdea().idea;
const filmedIdea = buildFilmedIdea().idea;
const exportedVideo = buildExportedIdea();
const cutIdea = exportedVideo.idea;
const overdueIdea = buildIdeaToFilm('2027-01-21T09:00');
const CAPTURE_ONLY = { kind: 'capture', continuation: null };

function selectAction(ideas, overrides) {
  const now = new Date('2027-01-21T09:41');
  return selectNextAction({ ideas, posts: [], blockedStage: 'posting', dismissedActionKeys: [], now, ...overrides });
}

describe('order', () => {
  it.each([
    ['overdueFilmSlot', [keptIdea, cutIdea, overdueIdea]],
    ['readyCut', [keptIdea, cutIdea, buildIdeaToFilm('2027-01-21T10:30')]],
    ['keptVideoHook', [capturedIdea, filmedIdea, keptIdea]],
    ['capture', [capturedIdea, filmedIdea]],
  ])('selects %s before every later kind', (expectedKind, ideas) => {
    expect(selectAction(ideas).kind).toBe(expectedKind);
  });

  it('selects the earliest overdue film slot', () => {
    const earlierIdea = buildIdeaToFilm('2027-01-19T09:00');
    expect(selectAction([overdueIdea, earlierIdea]).ideaAction.idea).toBe(earlierIdea);
  });

  it('ignores a completed film slot', () => {
    expect(selectAction([buildIdeaToFilm('2027-01-20T09:00', { isCompleted: true })]).kind).toBe('capture');
  });

  it.each(['scheduled', 'publishing', 'published', 'failed'])('ignores a cut that has a %s post', (state) => {
    expect(selectAction([cutIdea], { posts: [buildPost({ state, source: buildPostSource(exportedVideo) })] })).toEqual(
      CAPTURE_ONLY,
    );
  });

  it('selects a cut that has only a draft', () => {
    expect(selectAction([cutIdea], { posts: [buildPost({ source: buildPostSource(exportedVideo) })] }).kind).toBe(
      'readyCut',
    );
  });

  it('ignores a second kept video hook once its idea has a script', () => {
    const { idea } = buildScriptedIdea({ videoHooks: [buildVideoHook(), buildVideoHook()] });
    expect(selectAction([idea]).kind).toBe('capture');
  });
});

describe('continuation', () => {
  it('prefers a film slot later today to the blocked stage', () => {
    const idea = buildIdeaToFilm('2027-01-21T23:59');
    expect(selectAction([filmedIdea, idea], { blockedStage: 'editing' }).continuation.filmSlot).toBe(idea.filmSlots[0]);
  });

  it('does not offer a film slot of tomorrow', () => {
    expect(selectAction([buildIdeaToFilm('2027-01-22T00:00')]).continuation.filmSlot).toBeNull();
  });

  it.each([
    ['scripting', capturedIdea],
    ['filming', scriptedIdea],
    ['editing', filmedIdea],
  ])('prefers the idea that waits for %s when that is the blocked stage', (blockedStage, expectedIdea) => {
    expect(selectAction([capturedIdea, scriptedIdea, filmedIdea], { blockedStage }).continuation.idea).toBe(
      expectedIdea,
    );
  });

  it('offers the newest idea when none is at the blocked stage', () => {
    const newestIdea = buildIdea({ createdAt: '2027-01-20T20:00:00.000Z' });
    expect(selectAction([scriptedIdea, newestIdea, filmedIdea]).continuation.idea).toBe(newestIdea);
  });
});

describe('dismissal', () => {
  const getDismissalKeys = (idea) => selectAction([idea]).ideaAction.dismissalKeys;

  it('selects the following action', () => {
    expect(selectAction([cutIdea, keptIdea], { dismissedActionKeys: getDismissalKeys(cutIdea) }).kind).toBe(
      'keptVideoHook',
    );
  });

  it('does not offer the script of a dismissed film slot as the continuation', () => {
    expect(selectAction([overdueIdea], { dismissedActionKeys: getDismissalKeys(overdueIdea) })).toEqual(CAPTURE_ONLY);
  });

  it('offers a dismissed film slot again after it is moved', () => {
    const filmSlots = [{ ...overdueIdea.filmSlots[0], scheduledAt: parseLocalTime('2027-01-21T09:30') }];
    const action = selectAction([{ ...overdueIdea, filmSlots }], {
      dismissedActionKeys: getDismissalKeys(overdueIdea),
    });
    expect(action.kind).toBe('overdueFilmSlot');
  });

  it('offers a dismissed idea again at a later step', () => {
    const action = selectAction([{ ...cutIdea, id: keptIdea.id }], { dismissedActionKeys: getDismissalKeys(keptIdea) });
    expect(action.kind).toBe('readyCut');
  });
});
