import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { GenerationCostNote } from '../../components/GenerationCostNote.tsx';
import { RequestStatusBanner } from '../../components/RequestStatusBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import type { IconComponent } from '../../design-system/Icon.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import type { IdeaNextStep } from '../../domain/getIdeaNextStep.ts';
import { continueIdea } from '../../operations/ideas/continueIdea.ts';
import { useRequestStatus } from '../../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

const STEP_BUTTONS: Record<IdeaNextStep['kind'], { label: string; icon: IconComponent }> = {
  buildVideoHooks: { label: 'Build hooks', icon: GalleryHorizontalEnd },
  reviewVideoHooks: { label: 'Swipe your hooks', icon: GalleryHorizontalEnd },
  chooseVideoHook: { label: 'Pick a hook to script', icon: ScrollText },
  writeScript: { label: 'Script it', icon: ScrollText },
  film: { label: 'Film it', icon: Video },
  createCut: { label: 'Make the First Cut', icon: Scissors },
  exportCut: { label: 'Finish the cut', icon: Scissors },
  publish: { label: 'Post it', icon: Send },
  viewOutbox: { label: 'See what’s going out', icon: Send },
};

export function NextStepFooter({ ideaId, step }: { ideaId: string; step: IdeaNextStep }): ReactNode {
  const runtime = useRuntime();
  const requestStatus = useRequestStatus(
    (payload) => payload.type === 'generateVideoHooks' && payload.ideaId === ideaId,
  );
  const needsVideoHooks = step.kind === 'buildVideoHooks';

  if (needsVideoHooks && requestStatus && requestStatus.state !== 'failed') {
    return (
      <>
        <RequestStatusBanner status={requestStatus} queuedMessage="Your hooks will build when you’re back." />
        <Button
          label="Hooks are on the way"
          variant="secondary"
          icon={GalleryHorizontalEnd}
          onPress={() => runtime.navigation.navigate('VideoHookDeck', { ideaId })}
        />
      </>
    );
  }
  return (
    <>
      {needsVideoHooks && requestStatus?.state === 'failed' && (
        <StatusBanner severity="danger" icon={CircleAlert} title="Your hooks didn’t come through" />
      )}
      {needsVideoHooks && <GenerationCostNote text="9 hooks for 1 generation" />}
      <Button {...STEP_BUTTONS[step.kind]} onPress={() => continueIdea(runtime, ideaId)} />
    </>
  );
}
