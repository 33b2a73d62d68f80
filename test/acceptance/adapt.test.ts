import { waitFor } from '@testing-library/react-native';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { startAdapt } from '../../apps/mobile/src/operations/publishing/startAdapt.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildProfile } from '../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();

it.each([{ platforms: ['tiktok', 'instagram', 'youtube'] }, { platforms: ['tiktok', 'instagram', 'youtube', 'x'] }])(
  'drafts a distinct caption for each of $platforms with one generation',
  async ({ platforms }) => {
    const video = buildExportedIdea();
    const seed = { ideas: [video.idea], profile: buildProfile({ platforms }) };
    const { runtime, store, device } = await createPhone({ tier: 'pro', seed });
    device.disk.files.set(video.cutExport.videoPath, new Uint8Array([1]));
    await renderApp(runtime);
    await startAdapt(runtime, buildPostSource(video));
    await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));

    const posts = [...store.getState().posts.values()];
    expect(posts.map(({ platform }) => platform)).toEqual(platforms);
    expect(new Set(posts.map(({ caption }) => caption)).size).toBe(platforms.length);
    expect(store.getState().account.generationUsage.generationCount).toBe(1);
  },
);
