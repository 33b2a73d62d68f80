import { waitFor } from '@testing-library/react-native';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { startAdapt } from '../../apps/mobile/src/operations/publishing/startAdapt.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildProfile } from '../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();

it('drafts three distinct captions for three platforms with one generation', async () => {
  const video = buildExportedIdea();
  const platforms = ['tiktok', 'instagram', 'youtube'];
  const seed = { ideas: [video.idea], profile: buildProfile({ platforms }) };
  const { runtime, store } = await createPhone({ tier: 'pro', seed });
  await renderApp(runtime);
  await startAdapt(runtime, buildPostSource(video));
  await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));

  const posts = [...store.getState().posts.values()];
  expect(posts.map(({ platform }) => platform)).toEqual(platforms);
  expect(new Set(posts.map(({ caption }) => caption)).size).toBe(3);
  expect(store.getState().account.generationUsage.generationCount).toBe(1);
});
