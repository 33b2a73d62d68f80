import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrand, buildBrands, buildPostSlot } from '../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildLinkedAccount, buildPost, buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { buildScriptedIdea, buildVideoHook } from '../../dev/fakes/records/buildScript.ts';
import { buildFilmedIdea } from '../../dev/fakes/records/buildTake.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveAccount, saveRecord } from './previewState.ts';

const currentTime = '2027-01-21T09:41:00.000Z';
const getEveningTime = (day) => new Date(Date.UTC(2027, 0, day, 18)).toISOString();
const buildPostOn = (day) => buildPost({ state: 'published', publishedAt: getEveningTime(day) });
const postSlots = [
  [18, 'mistake', 'Fix one form mistake'],
  [19, 'resultFirst', 'Show a client’s win'],
  [21, 'contrarian', 'Bust a gym myth'],
  [22, 'howTo', 'Teach your best cue'],
  [23, 'story', 'Tell your worst lift'],
].map(([day, videoHookType, contentType]) =>
  buildPostSlot({ scheduledAt: getEveningTime(day), videoHookType, contentType }),
);
const brands = [buildBrand({ weekPlans: [{ startDate: '2027-01-18', postSlots }] })];

test('next actions', async ({ page, preview }) => {
  const posts = [4, 5, 7, 8, 9, 11, 12, 14, 15, 16, 18, 19].map(buildPostOn);
  await preview.openApp({ currentTime, seed: { brands, posts, account: buildAccount({ tier: 'pro' }) } });
  await preview.saveScreenshot('today-capture');

  await saveRecord(page, 'ideas', buildFilmedIdea().idea);
  await preview.saveScreenshot('today-continuation');

  await saveRecord(page, 'ideas', buildScriptedIdea({ filmSlots: [buildFilmSlot()] }).idea);
  await preview.saveScreenshot('today');

  const text = 'Why does your first set always feel so heavy, even after ten whole minutes of stretching on the mat?';
  await saveRecord(page, 'ideas', buildIdea({ videoHooks: [buildVideoHook({ type: 'question', text })] }));
  await preview.saveScreenshot('today-kept-video-hook');

  const scheduledPost = buildScheduledPost();
  const videoHooks = [buildVideoHook({ type: 'resultFirst', text: 'She added 20 lb by doing less.' })];
  await saveRecord(page, 'ideas', buildExportedIdea({ videoHooks }).idea);
  await saveRecord(page, 'posts', scheduledPost);
  await saveRecord(page, 'posts', buildPost({ state: 'published', publishedAt: currentTime }));
  await preview.saveScreenshot('today-ready-cut');

  const failure = { failureKind: 'rejected', platformMessage: 'The video could not be processed.' };
  await saveRecord(page, 'posts', { ...scheduledPost, state: 'failed', failure });
  await saveRecord(
    page,
    'ideas',
    buildScriptedIdea({ filmSlots: [buildFilmSlot({ scheduledAt: getEveningTime(20) })] }).idea,
  );
  await preview.saveScreenshot('today-overdue-and-failed');

  await preview.pressButton('Dismiss');
  await preview.saveScreenshot('today-dismissed');

  await preview.pressButton('Undo');
  await saveRecord(page, 'posts', scheduledPost);
  const account = buildAccount({
    tier: 'pro',
    availablePlatforms: ['youtube'],
    linkedAccounts: [buildLinkedAccount({ status: 'expired' })],
  });
  await saveAccount(page, account);
  await preview.saveScreenshot('today-relink');
});

test('week plan', async ({ page, preview }) => {
  const pressRow = (name) => page.getByRole('button', { name }).click();
  await preview.openApp({ currentTime, seed: { brands, posts: [buildPostOn(18)] } });
  await preview.saveScreenshot('today-missed-day');

  await preview.pressButton('Week plan');
  await pressRow('Bust a gym myth');
  await preview.saveScreenshot('post-slot');
  await pressRow('Use an idea I have');
  await preview.saveScreenshot('attach-idea-empty');
  await saveRecord(page, 'ideas', buildFilmedIdea({ title: 'The day I dropped 315' }).idea);
  await saveRecord(page, 'ideas', buildScriptedIdea().idea);
  await saveRecord(page, 'ideas', buildIdea({ title: 'Why I stopped maxing out' }));
  await preview.saveScreenshot('attach-idea');
  for (let day = 1; day <= 12; day += 1)
    await saveRecord(page, 'ideas', buildIdea({ title: `Dead hangs, day ${day}` }));
  await preview.saveScreenshot('attach-idea-full');
  await page.getByLabel('Search titles').fill('kettlebell');
  await preview.saveScreenshot('attach-idea-no-match');
  await page.getByLabel('Search titles').fill('ramp');
  await page.getByRole('radio', { name: 'Ramp-up sets' }).click();

  await pressRow('Tell your worst lift');
  await pressRow('Skip it');
  await preview.saveScreenshot('week-plan');
  await pressRow('Tell your worst lift');
  await preview.saveScreenshot('post-slot-skipped');
  await preview.pressButton('Close');

  await pressRow('Ramp-up sets');
  await preview.saveScreenshot('post-slot-with-idea');
  await preview.pressButton('Move it');
  await preview.saveScreenshot('move-post-slot');
  await preview.pressButton('Close');

  await preview.pressButton('Posting days');
  await preview.saveScreenshot('posting-days');
  for (let count = 5; count < 14; count += 1) await preview.pressButton('More posts');
  await preview.pressButton('Update my plan');
  await page.getByRole('tab', { name: 'Next week' }).click();
  await preview.saveScreenshot('week-plan-full');
});

test('schedule filming', async ({ page, preview }) => {
  const { idea } = buildScriptedIdea({ title: 'Stop stretching before you lift' });
  await preview.openApp({
    currentTime,
    seed: { brands, ideas: [idea] },
    screenName: 'ScheduleFilming',
    params: { ideaId: idea.id },
  });
  await preview.saveScreenshot('schedule-filming');

  await preview.pressButton('Save time');
  await preview.pressButton('Film next, 11:00 AM. Change time');
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await preview.saveScreenshot('schedule-filming-past-time');
});

test('the plan of a read-only brand', async ({ page, preview }) => {
  const [defaultBrand, extraBrand] = buildBrands(2);
  const readOnlyBrand = { ...extraBrand, name: 'Northside Physio and Sports Recovery', weekPlans: brands[0].weekPlans };
  const { idea } = buildScriptedIdea({ brandId: readOnlyBrand.id });
  await preview.openApp({
    currentTime,
    seed: { brands: [defaultBrand, readOnlyBrand], ideas: [idea] },
    screenName: 'SwitchBrand',
  });
  await page.getByRole('radio', { name: readOnlyBrand.name }).click();
  await preview.openScreen('PostSlot', { postSlotId: postSlots[3].id });
  await preview.saveScreenshot('post-slot-read-only');
  await preview.pressButton('Close');
  await preview.openScreen('ScheduleFilming', { ideaId: idea.id });
  await preview.saveScreenshot('schedule-filming-read-only');
});
