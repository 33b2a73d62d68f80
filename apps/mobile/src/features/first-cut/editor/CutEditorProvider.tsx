import { buildOriginalSegments } from '@creator/video-editing';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Video from 'lucide-react-native/icons/video';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { DeletedRecordNotice } from '../../../components/DeletedRecordNotice.tsx';
import { MissingVideoNotice } from '../../../components/MissingVideoNotice.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { buildCutTimeline } from '../../../domain/buildCutTimeline.ts';
import type { CutEdit, CutReference } from '../../../domain/cut.ts';
import { runIdeaEdit } from '../../../operations/brands/runIdeaEdit.ts';
import { editCut } from '../../../operations/first-cut/editCut.ts';
import { findCut, listCutTakes, type IdeaCut } from '../../../operations/first-cut/findCut.ts';
import { isVideoMissing } from '../../../operations/takes/isVideoMissing.ts';
import { startFilming } from '../../../operations/takes/startFilming.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { PreviewSkeleton } from './EditorSkeletons.tsx';
import { rebuildCut } from './rebuildCut.ts';
import { CutEditorContext, type CutEditor } from './useCutEditor.ts';
import { useEditorResources, type EditorResources } from './useEditorResources.ts';

type LoadedProviderProps = IdeaCut & { resources: EditorResources; children: ReactNode };

function LoadedProvider({ idea, cut, resources, children }: LoadedProviderProps): ReactNode {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const editor = useMemo((): CutEditor => {
    const reference = { ideaId: idea.id, cutId: cut.id };

    function saveEdit(changes: Partial<CutEdit>): void {
      const outcome = editCut(runtime.store, reference, changes);
      runtime.services.playHaptic(outcome === 'wouldBeEmpty' ? 'error' : 'selection');
      if (outcome === 'wouldBeEmpty') toast.error('That would leave nothing in your video.');
    }

    function applyEdit(changes: Partial<CutEdit>): void {
      runAction(() => runIdeaEdit(runtime, idea.id, () => saveEdit(changes)));
    }

    return {
      ...resources,
      idea,
      cut,
      reference,
      timeline: buildCutTimeline(idea, cut, resources.wordsByTakeId),
      originalSegments: buildOriginalSegments(cut.clips),
      applyEdit,
      replaceClip: (clipIndex, newClip) =>
        applyEdit({ clips: cut.clips.map((clip, index) => (index === clipIndex ? newClip : clip)) }),
    };
  }, [runtime, runAction, idea, cut, resources]);

  return <CutEditorContext value={editor}>{children}</CutEditorContext>;
}

type CutEditorProviderProps = { reference: CutReference; title: string; skeleton?: ReactNode; children: ReactNode };

/** The root of each editing screen. It shows the loading and failure states, and then provides `useCutEditor`. */
export function CutEditorProvider({
  reference,
  title,
  skeleton = <PreviewSkeleton />,
  children,
}: CutEditorProviderProps): ReactNode {
  const runtime = useRuntime();
  const ideaCut = useAppState((state) => findCut(state, reference));
  const resources = useEditorResources(ideaCut?.cut.takeAnalyses);
  if (!ideaCut) return <DeletedRecordNotice noun="cut" />;

  if (listCutTakes(ideaCut).some((take) => isVideoMissing(runtime.services.files, take))) {
    const filmAgain = (): Promise<void> => startFilming(runtime, reference.ideaId, ideaCut.cut.scriptId);
    return (
      <MissingVideoNotice
        navigationTitle={title}
        footer={<Button label="Film it again" icon={Video} onPress={filmAgain} />}
      />
    );
  }
  if (resources === 'loading') {
    return (
      <Screen header={<NavigationBar title={title} />} isScrollable={false}>
        <View accessible aria-busy aria-label="Opening your cut" style={styles.skeleton}>
          {skeleton}
        </View>
      </Screen>
    );
  }
  if (resources === 'failed') {
    return (
      <Screen
        header={<NavigationBar title={title} />}
        footer={<Button label="Make it again" icon={RotateCw} onPress={() => rebuildCut(runtime, ideaCut)} />}
      >
        <EmptyState
          icon={CircleAlert}
          title="This cut didn’t open"
          message="Your take is safe. Make the First Cut again to keep going."
        />
      </Screen>
    );
  }
  return (
    <LoadedProvider {...ideaCut} resources={resources}>
      {children}
    </LoadedProvider>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN } });
