import { useNavigation } from '@react-navigation/native';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GenerationCostNote } from '../../components/GenerationCostNote.tsx';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { buildVideoHooks } from '../../operations/generation/buildVideoHooks.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

/** "Build 9 more" appears at the position of the deck's Keep button, where one extra tap would cost a generation. */
const REBUILD_DELAY_MS = 600;

type KeptListFooterProps = { ideaId: string; keptCount: number; skippedCount: number; undecidedCount: number };

export function KeptListFooter({ ideaId, keptCount, skippedCount, undecidedCount }: KeptListFooterProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), REBUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const isRebuild = keptCount + skippedCount > 0;
  const deckAction =
    undecidedCount > 0
      ? {
          label: `Swipe ${undecidedCount} more`,
          onPress: () => navigation.navigate('VideoHookDeck', { ideaId }, { pop: true }),
        }
      : {
          label: isRebuild ? 'Build 9 more' : 'Build hooks',
          isDisabled: isRebuild && !hasDelayElapsed,
          onPress: () => buildVideoHooks(runtime, ideaId),
        };

  return (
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
          variant={keptCount === 0 ? 'primary' : 'secondary'}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md } });
