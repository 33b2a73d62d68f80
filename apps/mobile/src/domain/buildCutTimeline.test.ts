import { buildCut } from '../../../../dev/fakes/records/buildCut.ts';
import { buildFilmedIdea } from '../../../../dev/fakes/records/buildTake.ts';
import { buildCutTimeline } from './buildCutTimeline.ts';

const WORDS = ['One.', 'Two.', 'Three.'].map((text, index) => ({
  text,
  startMs: index * 1000,
  endMs: index * 1000 + 900,
  beatIndex: index,
}));

function setUpCut() {
  const { idea, take, script } = buildFilmedIdea();
  const cut = buildCut(take);
  return {
    cut,
    take,
    script,
    buildTimeline: (words = WORDS) => buildCutTimeline(idea, cut, new Map([[take.id, words]])),
  };
}

it('keeps a later caption edited and in sync when a middle sentence is removed', () => {
  const { cut, take, buildTimeline } = setUpCut();
  cut.captionEdits = [{ takeId: take.id, wordIndex: 2, text: '3!' }];
  cut.clips[0].removedRanges = [{ startMs: 1000, endMs: 2000, reason: 'manual', isRestored: false }];
  expect(buildTimeline().captionCues).toMatchObject([
    { spokenText: 'One', startFrame: 0 },
    { spokenText: '3!', startFrame: 30 },
  ]);
});

it('shows a beat’s on-screen text while that beat is spoken', () => {
  expect(setUpCut().buildTimeline().titleCues[1]).toEqual({
    text: 'Relaxed isn’t ready',
    startFrame: 30,
    endFrame: 57,
  });
});

it('omits on-screen text that has a placeholder', () => {
  const { script, buildTimeline } = setUpCut();
  script.currentVersion.beats[1].overlayText = 'Up [your number] lb';
  expect(buildTimeline().titleCues.map(({ text }) => text)).toEqual(['Stop stretching', '10, 5, 2']);
});

it('omits all on-screen text when it is turned off', () => {
  const { cut, buildTimeline } = setUpCut();
  cut.isOverlayTextEnabled = false;
  expect(buildTimeline().titleCues).toEqual([]);
});

it('shows the opening caption on the first frame', () => {
  const timeline = setUpCut().buildTimeline([{ ...WORDS[0], startMs: 150 }]);
  expect(timeline.captionCues[0].startFrame).toBe(0);
});
