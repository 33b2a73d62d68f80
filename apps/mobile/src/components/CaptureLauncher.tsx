import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../design-system/colors.ts';
import { IconButton } from '../design-system/IconButton.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { startCapture } from '../operations/capture/startCapture.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { CaptureButton } from './CaptureButton.tsx';

const HALO_WIDTH_RATIO = 0.135;
const KEYBOARD_BUTTON_SIZE = 52;

/** The large record dot with its halo, and a button for typing instead. `size` is the diameter of the dot. */
export function CaptureLauncher({ caption, size }: { caption: string | null; size: number }): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const haloStyle = { padding: Math.round(size * HALO_WIDTH_RATIO), borderRadius: radii.full };
  return (
    <View style={styles.container}>
      <Row gap={spacing.xxl} style={styles.buttons}>
        <View style={[haloStyle, { backgroundColor: applyOpacity(colors.accent, 0.08) }]}>
          <View style={[haloStyle, { backgroundColor: applyOpacity(colors.accent, 0.12) }]}>
            <CaptureButton size={size} panelAlignment="center" />
          </View>
        </View>
        <IconButton
          icon={Keyboard}
          accessibilityLabel="Type an idea"
          size={KEYBOARD_BUTTON_SIZE}
          onPress={() => startCapture(runtime, { mode: 'text' })}
        />
      </Row>
      {caption !== null && (
        <Text variant="callout" color="textSecondary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  // The padding mirrors the keyboard button, which keeps the dot centred.
  buttons: { paddingLeft: KEYBOARD_BUTTON_SIZE + spacing.xxl },
});
