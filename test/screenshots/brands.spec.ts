import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrands } from '../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildLinkedAccount, buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveAccount } from './previewState.ts';

test('brands', async ({ page, preview }) => {
  const brands = buildBrands(5);
  brands[3].name = 'Northside Physio and Sports Recovery';
  brands[1].voiceSamples = ['Okay, real talk. You don’t need a new program. You need to show up on Thursday.'];
  const brandId = brands[1].id;
  const ideas = brands.flatMap(({ id }, index) =>
    Array.from({ length: 9 - 2 * index }, () => buildIdea({ brandId: id })),
  );
  await preview.openApp({
    seed: { ideas, posts: [buildScheduledPost({ brandId })] },
    currentTime: '2027-01-21T09:41:00',
    screenName: 'Brands',
  });
  await preview.saveScreenshot('brands-locked');

  await saveAccount(
    page,
    buildAccount({ tier: 'studio', linkedAccounts: [buildLinkedAccount({ brandId, handle: '@ironworks' })] }),
  );
  await preview.pressButton('Add a brand');
  await preview.saveScreenshot('brands-new');
  await preview.pressButton('Back');

  await page.evaluate((records) => window.preview.runtime.store.saveRecords('brands', records), brands);
  await preview.saveScreenshot('brands-limit');

  await preview.pressButton('Edit');
  await preview.pressButton('Edit Ironworks Gym');
  await preview.saveScreenshot('brands-edit');
  await page.getByRole('button', { name: /^Topics/ }).click();
  await page.getByLabel('Brand name').fill('maya lifts');
  await preview.saveScreenshot('brands-edit-invalid');
  await page.getByLabel('Brand name').fill('Ironworks Gym');
  await preview.pressButton('Delete this brand');
  await preview.saveScreenshot('brands-delete');
  for (let index = 0; index < 3; index++) await preview.pressButton('Back');

  await preview.saveScreenshot('brands-today');
  await preview.openScreen('SwitchBrand');
  await preview.saveScreenshot('brands-switch');
  await page.getByRole('radio', { name: 'Ironworks Gym' }).click();

  await preview.openScreen('IdeaDetail', { ideaId: ideas.find((idea) => idea.brandId === brandId).id });
  await page.getByRole('button', { name: /^Brand/ }).click();
  await preview.saveScreenshot('brands-move-idea');
  await preview.pressButton('Close');

  await saveAccount(page, buildAccount({ tier: 'pro' }));
  await preview.saveScreenshot('brands-read-only-idea');
  await preview.pressButton('Back');
  await preview.saveScreenshot('brands-read-only-today');
  await preview.openScreen('Tabs', { screen: 'Ideas' });
  await preview.saveScreenshot('brands-read-only-ideas');
  await preview.openScreen('Brands');
  await preview.saveScreenshot('brands-read-only');
});
