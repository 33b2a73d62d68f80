import { StackActions } from '@react-navigation/native';
import { getLocalDate } from '../../domain/localDate.ts';
import type { NotificationData } from '../../domain/notificationData.ts';
import { findPostSlot } from '../../domain/weekPlan.ts';
import { selectIsOnboarded } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { switchBrand } from '../brands/switchBrand.ts';

type ScreenParams = ReactNavigation.RootParamList;
type ScreenRoute = { [Name in keyof ScreenParams]: { name: Name; params: ScreenParams[Name] } }[keyof ScreenParams];

/** `brandId` is the brand that must be active for the screen. */
type NotificationTarget = ScreenRoute & { brandId?: string };

function selectFilmSlotTarget({ ideas }: AppState, ideaId: string): NotificationTarget | null {
  const idea = ideas.get(ideaId);
  if (!idea) return null;
  const script = idea.scripts.at(-1);
  return script
    ? { name: 'ScriptEditor', params: { ideaId, scriptId: script.id }, brandId: idea.brandId }
    : { name: 'IdeaDetail', params: { ideaId }, brandId: idea.brandId };
}

/** The outbox has the buttons for a failure, and syncs a post that this phone does not have yet. */
function selectPostsTarget(state: AppState, postIds: string[]): NotificationTarget {
  const posts = postIds.flatMap((postId) => state.posts.get(postId) ?? []);
  const [firstPost] = posts;
  if (!firstPost || posts.some((post) => post.state === 'failed')) return { name: 'Outbox', params: undefined };
  return posts.length === 1
    ? { name: 'PostDetails', params: { postId: firstPost.id } }
    : { name: 'PostGroup', params: { postIds } };
}

/** Null when the subject was deleted, or is a slot of an earlier day. */
function selectTarget(state: AppState, data: NotificationData, now: Date): NotificationTarget | null {
  switch (data.type) {
    case 'filmSlot':
      return selectFilmSlotTarget(state, data.ideaId);
    case 'scheduledPosts':
      return selectPostsTarget(state, data.postIds);
    case 'postResult':
      return selectPostsTarget(state, [data.postId]);
    case 'postSlot': {
      const { brandId, postSlotId } = data;
      const postSlot = findPostSlot(state.brands.get(brandId)?.weekPlans ?? [], postSlotId);
      if (!postSlot || getLocalDate(postSlot.scheduledAt) < getLocalDate(now)) return null;
      return { name: 'PostSlot', params: { postSlotId }, brandId };
    }
    case 'relinkRequired': {
      const linkedAccount = state.account?.linkedAccounts.find(({ id }) => id === data.linkedAccountId);
      return { name: 'Tabs', params: { screen: 'Settings' }, brandId: linkedAccount?.brandId };
    }
    case 'reviewActivity': {
      const reviewLink = state.reviewLinks.get(data.reviewLinkId);
      const idea = reviewLink && state.ideas.get(reviewLink.ideaId);
      const cut = idea?.cuts.find(({ id }) => id === reviewLink?.cutId);
      if (!idea || !cut) return null;
      return { name: 'FirstCut', params: { ideaId: idea.id, cutId: cut.id }, brandId: idea.brandId };
    }
  }
}

/** Opens what a notification is about above the current screen, so that a recording or unsaved text is not lost. */
export function openNotificationTarget(runtime: AppRuntime, data: NotificationData): void {
  const { store, navigation, services } = runtime;
  const state = store.getState();
  const target = selectIsOnboarded(state) ? selectTarget(state, data, services.clock.getCurrentTime()) : null;
  if (!target) return;

  const openScreenNames = navigation.getRootState()?.routes.map(({ name }) => name) ?? [];
  if (target.brandId !== undefined && target.brandId !== state.profile?.activeBrandId) {
    // A capture is saved to the active brand, so that must not change during one.
    if (openScreenNames.includes('Capture')) return;
    switchBrand(runtime, target.brandId);
  }

  if (target.name !== 'Tabs') {
    pushScreen(runtime, target);
  } else if (openScreenNames.length === 1) {
    navigation.navigate('Tabs', target.params);
  } else {
    // Reaching Settings would close the screens above it. The outbox offers the same relink.
    pushScreen(runtime, { name: 'Outbox', params: undefined });
  }
}

function pushScreen({ navigation }: AppRuntime, { name, params }: ScreenRoute): void {
  const currentRoute = navigation.getCurrentRoute();
  const isOpen = currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
  if (!isOpen) navigation.dispatch(StackActions.push(name, params));
}
