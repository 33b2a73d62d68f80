import { showUndoToast } from '../../design-system/UndoToast.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import type { IdeaAction } from '../../domain/selectNextAction.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { continueIdea } from '../../operations/ideas/continueIdea.ts';
import { dismissAction, restoreAction } from '../../operations/planning/dismissAction.ts';
import { startFilming } from '../../operations/takes/startFilming.ts';
import { useSpeakingRate } from '../../operations/takes/useSpeakingRate.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { describeIdeaAction } from './describeIdeaAction.ts';

type IdeaActionControls = {
  description: ReturnType<typeof describeIdeaAction>;
  startAction: () => Promise<void>;
  dismissWithUndo: () => void;
};

export function useIdeaAction(action: IdeaAction): IdeaActionControls {
  const runtime = useRuntime();
  const { idea, step } = action;
  const { wordsPerMinute } = useSpeakingRate(idea.id);
  const description = describeIdeaAction(action, { tier: useTier(), now: useCurrentTime(), wordsPerMinute });

  async function startAction(): Promise<void> {
    // A film slot can belong to an idea that already has a take, and whose own next step is therefore later.
    if (step.kind === 'film') await startFilming(runtime, idea.id, step.scriptId);
    else await continueIdea(runtime, idea.id);
  }

  function dismissWithUndo(): void {
    dismissAction(runtime, action);
    showUndoToast('Dismissed. It’s still in Ideas.', () => restoreAction(runtime, action));
  }

  return { description, startAction, dismissWithUndo };
}
