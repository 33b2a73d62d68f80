import { useNavigation } from '@react-navigation/native';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GenerationCostNote } from '../../components/GenerationCostNote.tsx';
import { Button } from '../../design-system/Button.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import type { VideoHook } from '../../domain/videoHook.ts';
import { buildVideoHooks } from '../../operations/generation/buildVideoHooks.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { KeptVideoHookCard } from './KeptVideoHookCard.tsx';

type KeptVideoHookListProps = {
  ideaId: string;
  /** In every state. */
  videoHooks: VideoHook[];
  headerAction?: ReactNode;
};

/** The whole screen of an idea's kept video hooks. The deck also shows it after its last card. */
export function KeptVideoHookList({ ideaId, videoHooks, headerAction }: KeptVideoHookListProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const keptVideoHooks = videoHooks.filter(({ state }) => state === 'kept');
  const skippedCount = videoHooks.filter(({ state }) => state === 'skipped').length;
  const undecidedCount = videoHooks.length - keptVideoHooks.length - skippedCount;
  const isEmpty = keptVideoHooks.length === 0;
  const deckAction =
    undecidedCount > 0
      ? {
          label: `Swipe ${undecidedCount} more`,
          onPress: () => navigation.navigate('VideoHookDeck', { ideaId }, { pop: true }),
        }
      : {
          label: videoHooks.length > 0 ? 'Build 9 more' : 'Build hooks',
          onPress: () => buildVideoHooks(runtime, ideaId),
        };

  return (
    <Screen
      header={<NavigationBar title="Kept hooks" trailing={headerAction} />}
      contentStyle={styles.list}
      footer={
        <>
          {undecidedCount === 0 && <GenerationCostNote text="9 hooks for 1 generation" />}
          <Row>
            {skippedCount > 0 && (
              <Button
                label={`See ${skippedCount} skipped`}
                variant="secondary"
                style={styles.action}
                onPress={() => navigation.navigate('SkippedVideoHooks', { ideaId })}
              />
            )}
            <Button
              {...deckAction}
              icon={GalleryHorizontalEnd}
              variant={isEmpty ? 'primary' : 'secondary'}
              style={styles.action}
            />
          </Row>
        </>
      }
    >
      {isEmpty && (
        <EmptyState
          icon={Heart}
          title="Nothing kept yet"
          message={
            skippedCount > 0 && undecidedCount === 0
              ? 'Your skips shape the next nine. Or take a second look at these.'
              : 'Hooks you keep land here.'
          }
        />
      )}
      {keptVideoHooks.map((videoHook) => (
        <KeptVideoHookCard key={videoHook.id} ideaId={ideaId} videoHook={videoHook} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
