import { useActionRunner } from '../../design-system/useActionRunner.ts';
import { hasActiveSession } from '../../domain/account.ts';
import type { Idea } from '../../domain/idea.ts';
import { selectActiveReviewLinks } from '../../operations/account/serverRecords.ts';
import { deleteIdea } from '../../operations/ideas/deleteIdea.ts';
import { selectIdeaPosts } from '../../operations/ideas/selectIdeaPosts.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { describeDeletion } from './describeDeletion.ts';
import { useIdeaEdits } from './useIdeaEdits.ts';

/** Returns a function that shows the idea's action sheet. */
export function useIdeaMenu(idea: Idea, onDeleted?: () => void): () => void {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { editText, chooseSeries, writeScript } = useIdeaEdits(idea);
  const { store } = runtime;
  const { clock, dialogs } = runtime.services;
  const ideaId = idea.id;

  async function confirmDeletion(): Promise<void> {
    const state = store.getState();
    const reviewLinks = selectActiveReviewLinks(state, clock.getCurrentTime());
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this idea?',
      message: describeDeletion({
        idea,
        posts: selectIdeaPosts(state, ideaId),
        activeReviewLinkCount: reviewLinks.filter((reviewLink) => reviewLink.ideaId === ideaId).length,
        canReachServer: state.isOnline && hasActiveSession(state.account),
      }),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteIdea(runtime, ideaId);
    onDeleted?.();
  }

  const menuItems = [
    { label: 'Edit idea', onSelect: editText },
    { label: 'Choose a series', onSelect: chooseSeries },
    { label: 'Write my own script', onSelect: writeScript },
    { label: 'Delete idea', isDestructive: true, onSelect: confirmDeletion },
  ];

  return () =>
    runAction(async () => {
      const menuItem = await dialogs.chooseMenuItem(menuItems, idea.title);
      await menuItem?.onSelect();
    });
}
