import { revokeReviewLinkRoute } from '@creator/contracts/reviewApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrands, buildPostSlot, buildProfile } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildLinkedAccount, buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { buildReviewLink } from '../../../../../dev/fakes/records/buildReviewLink.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { buildPostSource } from '../../domain/exportedVideo.ts';
import { buildGenerationContext } from '../../operations/generation/buildGenerationContext.ts';
import { selectBrands } from '../../store/selectors.ts';

/** Two brands with one idea each. The second brand is active. */
function createBrands(tier = 'studio') {
  const brands = buildBrands(2);
  const brandId = brands[1].id;
  const video = buildExportedIdea({ brandId, title: 'Member of the month' });
  const defaultIdea = buildIdea({ title: 'My squat warm-up' });
  const seed = {
    brands,
    ideas: [defaultIdea, video.idea],
    account: buildAccount({ tier }),
    profile: buildProfile({ activeBrandId: brandId }),
  };
  return {
    ...createTestRuntime({ seed }),
    brandId,
    defaultIdea,
    ideaId: video.idea.id,
    source: buildPostSource(video),
  };
}

const pressOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

describe('separation', () => {
  it('lists only the ideas of the brand that the user switched to', async () => {
    const { runtime } = createBrands();
    await renderApp(runtime);
    await pressButton('Switch brand. Ironworks Gym');
    await pressOption(/Maya Lifts/);
    runtime.navigation.navigate('Tabs', { screen: 'Ideas' });
    await screen.findByLabelText('Search ideas');
    await screen.findByText('My squat warm-up');
    expect(screen.queryByText('Member of the month')).toBeNull();
  });

  it('does not list the linked account of another brand', async () => {
    const { runtime, store } = createBrands();
    store.updateValue('account', (account) => void account.linkedAccounts.push(buildLinkedAccount()));
    await renderApp(runtime, 'Tabs', { screen: 'Settings' });
    await screen.findByText('Linked accounts for Ironworks Gym');
    expect(screen.queryByText('@mayalifts')).toBeNull();
  });

  it('generates without the niche, samples or signals of the active brand when the idea is in another', () => {
    const { runtime, store, brandId, ideaId, defaultIdea } = createBrands();
    const expectedContext = buildGenerationContext(runtime, defaultIdea, 'key');
    const targetId = crypto.randomUUID();
    store.updateRecord('brands', brandId, (brand) => {
      brand.niche = 'food';
      brand.voiceSamples = ['Honestly, do you even lift? '.repeat(20)];
      brand.voiceSignals = [
        {
          id: targetId,
          targetId,
          ideaId,
          kind: 'keep',
          createdAt: brand.createdAt,
          videoHookType: 'story',
          tone: null,
        },
      ];
    });
    expect(buildGenerationContext(runtime, defaultIdea, 'key')).toEqual(expectedContext);
  });
});

describe('editing', () => {
  it('saves a voice sample and a caption style', async () => {
    const { runtime, store, brandId } = createBrands();
    await renderApp(runtime, 'EditBrand', { brandId });
    await pressButton('Add a sample');
    await fireEvent.changeText(await screen.findByLabelText('Voice sample 1'), 'Show up on Thursday.');
    await pressOption('Boxed');
    await pressButton('Save');
    await waitFor(() =>
      expect(store.getState().brands.get(brandId)).toMatchObject({
        voiceSamples: ['Show up on Thursday.'],
        captionSettings: { style: 'boxed' },
      }),
    );
  });

  it('asks before discarding changes', async () => {
    const { runtime, device, brandId } = createBrands();
    await renderApp(runtime, 'EditBrand', { brandId });
    await fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Ironworks');
    await pressButton('Back');
    expect(device.system.shownDialogs).toMatchObject([{ title: 'Discard your changes?' }]);
  });
});

describe('moving an idea', () => {
  async function moveIdea(runtime, ideaId) {
    await renderApp(runtime, 'IdeaDetail', { ideaId });
    await pressButton(/^Brand/);
    await pressOption(/Maya Lifts/);
    await screen.findByText('Moved. You’re now in Maya Lifts.');
  }

  it('moves its drafts with it, without the old brand’s account', async () => {
    const { runtime, store, brandId, ideaId, source, defaultIdea } = createBrands();
    const draft = buildPost({ brandId, source, linkedAccountId: crypto.randomUUID() });
    store.saveRecord('posts', draft);
    await moveIdea(runtime, ideaId);
    expect(store.getState().posts.get(draft.id)).toMatchObject({ brandId: defaultIdea.brandId, linkedAccountId: null });
  });

  it('frees its slot in the old brand’s plan', async () => {
    const { runtime, store, brandId, ideaId } = createBrands();
    store.updateRecord(
      'brands',
      brandId,
      (brand) => void brand.weekPlans.push({ startDate: '2027-01-18', postSlots: [buildPostSlot({ ideaId })] }),
    );
    await moveIdea(runtime, ideaId);
    expect(JSON.stringify(store.getState().brands.get(brandId))).not.toContain(ideaId);
  });

  it('is not offered once a post is confirmed', async () => {
    const { runtime, store, brandId, ideaId, source } = createBrands();
    store.saveRecord('posts', buildScheduledPost({ brandId, source }));
    await renderApp(runtime, 'IdeaDetail', { ideaId });
    await screen.findByText('Stays with its posts');
    expect(screen.queryByRole('button', { name: /^Brand/ })).toBeNull();
  });
});

describe('deletion', () => {
  async function deleteBrand(runtime, brandId) {
    await renderApp(runtime, 'DeleteBrand', { brandId });
    await pressButton('Delete brand');
  }

  it('leaves no record of the brand', async () => {
    const { runtime, store, device, brandId, source } = createBrands();
    store.saveRecord(
      'posts',
      buildPost({ brandId, source, state: 'published', publishedAt: '2027-01-05T10:00:00.000Z' }),
    );
    await deleteBrand(runtime, brandId);
    await screen.findByText('Brand deleted');
    expect([...device.disk.values.values()].join()).not.toContain(brandId);
  });

  it('keeps the ideas of the other brands', async () => {
    const { runtime, store, brandId, defaultIdea } = createBrands();
    await deleteBrand(runtime, brandId);
    await screen.findByText('Brand deleted');
    expect([...store.getState().ideas.values()]).toEqual([defaultIdea]);
  });

  it('revokes its review links', async () => {
    const { runtime, store, api, brandId, source } = createBrands();
    const reviewLink = buildReviewLink(source);
    store.saveRecord('reviewLinks', reviewLink);
    api.stubResponse(revokeReviewLinkRoute, {
      reviewLink: { ...reviewLink, revision: 2, revokedAt: reviewLink.createdAt },
    });
    await deleteBrand(runtime, brandId);
    await screen.findByText('Brand deleted');
    expect(api.listRequests(revokeReviewLinkRoute)).toMatchObject([{ params: { reviewLinkId: reviewLink.id } }]);
  });

  it('keeps the brand when the server does not confirm a cancellation', async () => {
    const { runtime, store, brandId, source } = createBrands();
    store.saveRecord('posts', buildScheduledPost({ brandId, source }));
    await deleteBrand(runtime, brandId);
    await screen.findByText('Not deleted yet');
    expect(selectBrands(store.getState())).toHaveLength(2);
  });
});

describe('after a downgrade', () => {
  const findStudioPaywall = () => screen.findByText('More brands come with Studio.');

  it('shows the paywall instead of Capture in an extra brand', async () => {
    await renderApp(createBrands('pro').runtime);
    await pressButton('Record an idea');
    expect(await findStudioPaywall()).toBeOnTheScreen();
  });

  it.each(['Post it', 'Edit', /^Series/, /^Brand/])(
    'shows the paywall for %s on an idea of an extra brand',
    async (buttonName) => {
      const { runtime, ideaId } = createBrands('pro');
      await renderApp(runtime, 'IdeaDetail', { ideaId });
      await pressButton(buttonName);
      expect(await findStudioPaywall()).toBeOnTheScreen();
    },
  );

  it('shows the paywall for moving the film slot of an extra brand', async () => {
    const { runtime, store, ideaId } = createBrands('pro');
    store.updateRecord('ideas', ideaId, (idea) => void idea.filmSlots.push(buildFilmSlot()));
    await renderApp(runtime, 'IdeaDetail', { ideaId });
    await pressButton(/^Filming/);
    expect(await findStudioPaywall()).toBeOnTheScreen();
  });

  it('still edits an idea of the default brand', async () => {
    const { runtime, defaultIdea } = createBrands('pro');
    await renderApp(runtime, 'IdeaDetail', { ideaId: defaultIdea.id });
    await pressButton('Edit');
    expect(await screen.findByText('Edit idea')).toBeOnTheScreen();
  });
});
