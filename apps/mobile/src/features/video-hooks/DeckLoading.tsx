import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RequestStatusBanner } from '../../components/RequestStatusBanner.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Button } from '../../design-system/Button.tsx';
import { radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Skeleton } from '../../design-system/Skeleton.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { RequestStatus } from '../../operations/request-queue/useRequestStatus.ts';
import { CardArea } from './CardArea.tsx';
import { DeckProgress } from './DeckProgress.tsx';

const VIDEO_HOOK_TYPES = videoHookTypeSchema.options;
const STEP_INTERVAL_MS = 420;

/** Cycles through the indexes of the video hook types while `isRunning`. */
function useCyclingTypeIndex(isRunning: boolean): number {
  const [typeIndex, setTypeIndex] = useState(1);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTypeIndex((index) => (index + 1) % VIDEO_HOOK_TYPES.length), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return typeIndex;
}

/** The deck while its request is being sent or waits in the queue. */
export function DeckLoading({ status, onCancel }: { status: RequestStatus; onCancel: Action }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isSending = status.state === 'sending';
  const typeIndex = useCyclingTypeIndex(isSending && !isMotionReduced);
  const segmentColors = VIDEO_HOOK_TYPES.map((type, index) =>
    isSending && Math.abs(index - typeIndex) <= 1 ? VIDEO_HOOK_TYPE_STYLES[type].fill : null,
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title="Building hooks" />}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <DeckProgress segmentColors={segmentColors} />
      <CardArea
        renderCards={(size) => (
          <>
            <View style={[styles.card, styles.backCard, size, { backgroundColor: colors.surface }]} />
            <View style={[styles.card, size, { backgroundColor: colors.surface }]}>
              <Skeleton width={88} height={18} />
              <View style={styles.lines}>
                <Skeleton width="88%" height={34} />
                <Skeleton width="70%" height={34} />
                <Skeleton width="50%" height={34} />
              </View>
              <VideoHookGlyph
                type={VIDEO_HOOK_TYPES[typeIndex] ?? 'story'}
                size={size.height * 0.28}
                color={colors.surfaceRaised}
              />
            </View>
          </>
        )}
      />
      <View style={styles.status}>
        {isSending && (
          <Text role="status" variant="title2" align="center">
            Finding your angle…
          </Text>
        )}
        <RequestStatusBanner status={status} queuedMessage="We’ll build your hooks when you’re back." />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', padding: spacing.xxl, borderRadius: radii.sheet },
  backCard: { opacity: 0.5, transform: [{ rotate: '-2.5deg' }] },
  lines: { flex: 1, gap: 10, paddingTop: spacing.xxl },
  status: { minHeight: 72, paddingHorizontal: SCREEN_MARGIN },
});
