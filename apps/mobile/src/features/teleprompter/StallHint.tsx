import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { spacing } from '../../design-system/layout.ts';
import { OverlayLabel } from './OverlayLabel.tsx';

/** Longer than a pause between two sentences. */
const HINT_DELAY_MS = 4000;

/** Appears after a delay, which a new `key` restarts. Speech tracking cannot tell a pause from speech that it misses. */
export function StallHint(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), HINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.hint}>
      <OverlayLabel label="Stuck? Drag the text up" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.xl, marginBottom: 'auto' } });
