import type { ServerReviewLink } from '@creator/contracts/reviewApi';
import type { AppRuntime } from '../AppRuntime.ts';
import { findCut } from '../first-cut/findCut.ts';

/** Stores a link as the server reported it, unless the stored copy is as new or its cut is not on this device. */
export function applyServerReviewLink({ store }: AppRuntime, serverLink: ServerReviewLink): void {
  const { account, reviewLinks } = store.getState();
  const storedLink = reviewLinks.get(serverLink.id);
  if (!account || !findCut(store.getState(), serverLink)) return;
  if (storedLink && storedLink.revision >= serverLink.revision) return;
  store.saveRecord('reviewLinks', { ...serverLink, userId: account.userId, readUntil: storedLink?.readUntil ?? null });
}
