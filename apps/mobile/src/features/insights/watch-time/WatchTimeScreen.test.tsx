import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../../dev/fakes/records/buildAccount.ts';
import {
  buildMeasuredPost,
  buildPostMetrics,
  buildRetentionCurve,
} from '../../../../../../dev/fakes/records/buildPostMetrics.ts';
import { buildSampleIdea } from '../../../../../../dev/fakes/records/sample-library/buildSampleIdea.ts';
import { SAMPLE_PATHS } from '../../../../../../dev/fakes/records/samplePaths.ts';
import { createTestRuntime } from '../../../../test/createTestRuntime.ts';
import { pressButton } from '../../../../test/pressButton.ts';
import { renderApp } from '../../../../test/renderApp.tsx';
import { writeSampleFiles } from '../../../../test/writeSampleFiles.ts';
import { buildPostSource } from '../../../domain/exportedVideo.ts';

const IDEA = buildSampleIdea(
  ['Stop stretching', 'contrarian', 'Ramp up instead.'],
  'posted',
  '2027-01-18T09:00:00.000Z',
);
const [CUT] = IDEA.cuts;
const SOURCE = buildPostSource({ idea: IDEA, cut: CUT, cutExport: CUT.exports[0] });
/** The drop-off falls on `LOSING_SENTENCE`, in the third quarter. */
const LOSSES = [
  [0, 1, 0.2],
  [0.52, 0.62, 0.25],
];
const LOSING_SENTENCE = 'Empty bar for ten, half for five, heavy for two.';

function buildWatchedPost(platform, watchData) {
  return buildMeasuredPost({ source: SOURCE, platform, metrics: buildPostMetrics(watchData) });
}

const YOUTUBE_POST = buildWatchedPost('youtube', { retentionCurve: buildRetentionCurve(LOSSES) });
const TIKTOK_POST = buildWatchedPost('tiktok', {});

async function openWatchTime({
  posts = [YOUTUBE_POST],
  ideas = [IDEA],
  tier = 'studio',
  highestTier,
  deletedPath,
} = {}) {
  const context = createTestRuntime({ seed: { account: buildAccount({ tier, highestTier }), ideas, posts } });
  writeSampleFiles(context.device.disk);
  context.device.disk.files.delete(deletedPath);
  await renderApp(context.runtime, 'WatchTime', {});
  return { ...context, getCut: () => context.store.getState().ideas.get(IDEA.id).cuts[0] };
}

const queryTrimButton = () => screen.queryByRole('button', { name: /^Trim/ });

it('asks for Studio instead of trimming after a downgrade', async () => {
  const { getCut } = await openWatchTime({ tier: 'pro', highestTier: 'studio' });
  await pressButton(/^Trim/);
  await screen.findByText('Watch time comes with Studio.');
  expect(getCut()).toEqual(CUT);
});

it('is locked below Studio', async () => {
  await openWatchTime({ tier: 'pro' });
  expect(await screen.findByRole('button', { name: 'Unlock with Studio' })).toBeOnTheScreen();
});

it('finds the sentence in the published export after the cut was edited again', async () => {
  const clips = [
    { ...CUT.clips[0], removedRanges: [{ startMs: 0, endMs: 16_000, reason: 'manual', isRestored: false }] },
  ];
  await openWatchTime({ ideas: [{ ...IDEA, cuts: [{ ...CUT, clips }] }] });
  expect(await screen.findByText(LOSING_SENTENCE)).toBeOnTheScreen();
});

it('removes the sentence from the cut with one tap, up to the pauses around it', async () => {
  const { getCut } = await openWatchTime();
  await pressButton('Trim 4 seconds');
  const manualRanges = getCut().clips[0].removedRanges.filter(({ reason }) => reason === 'manual');
  expect(manualRanges).toMatchObject([{ startMs: 16_740, endMs: 20_560 }]);
});

it('leaves the published export as it is after a trim', async () => {
  const { getCut } = await openWatchTime();
  await pressButton('Trim 4 seconds');
  await screen.findByRole('button', { name: 'Open the new cut' });
  expect(getCut().exports).toEqual(CUT.exports);
});

it('undoes a trim', async () => {
  const { getCut } = await openWatchTime();
  await pressButton('Trim 4 seconds');
  await pressButton('Undo');
  await waitFor(() => expect(getCut().clips).toEqual(CUT.clips));
});

it.each([
  [
    'X’s quartiles',
    { posts: [buildWatchedPost('x', { retentionCurve: buildRetentionCurve(LOSSES, true) })] },
    'Somewhere in here',
  ],
  [
    'few views',
    { posts: [buildWatchedPost('youtube', { viewCount: 20, retentionCurve: buildRetentionCurve(LOSSES) })] },
    'Too early to call',
  ],
  ['a deleted idea', { ideas: [] }, /You deleted this video/],
  ['missing footage', { deletedPath: SAMPLE_PATHS.take }, /footage is no longer on this iPhone/],
  ['a missing words file', { deletedPath: SAMPLE_PATHS.takeWords }, 'This video has no transcript.'],
])('offers no trim with %s', async (_, options, expectedText) => {
  await openWatchTime(options);
  await screen.findByText(expectedText);
  expect(queryTrimButton()).not.toBeOnTheScreen();
});

it.each([
  [4000, 'The average viewer leaves in beat 2'],
  [25_000, 'They watch it all'],
])('explains an average of %d ms without a curve', async (averageWatchMs, expectedTitle) => {
  await openWatchTime({ posts: [buildWatchedPost('instagram', { averageWatchMs })] });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('starts with the post that has the most detail', async () => {
  await openWatchTime({ posts: [TIKTOK_POST, YOUTUBE_POST] });
  expect(await screen.findByText(LOSING_SENTENCE)).toBeOnTheScreen();
});

it('says that a picked post’s platform reports nothing', async () => {
  await openWatchTime({ posts: [TIKTOK_POST, YOUTUBE_POST] });
  await screen.findByText(LOSING_SENTENCE);
  await pressButton('Pick another post');
  await fireEvent.press(await screen.findByRole('radio', { name: /No watch time/ }));
  expect(await screen.findByText(/TikTok doesn’t share/)).toBeOnTheScreen();
});

it('shows the first post that arrives while it is open', async () => {
  const { store } = await openWatchTime({ posts: [] });
  store.saveRecord('posts', YOUTUBE_POST);
  expect(await screen.findByText('They leave on this line')).toBeOnTheScreen();
});
