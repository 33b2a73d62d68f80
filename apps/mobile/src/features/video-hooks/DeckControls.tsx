import Heart from 'lucide-react-native/icons/heart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { IconButton } from '../../design-system/IconButton.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { VideoHookDecision } from '../../domain/videoHook.ts';

const DECISION_BUTTON_SIZE = 76;
const UNDO_BUTTON_SIZE = 52;
const RING_WIDTH = 6;

type DeckControlsProps = { canUndo: boolean; onDecide: (decision: VideoHookDecision) => Promise<void>; onUndo: Action };

export function DeckControls({ canUndo, onDecide, onUndo }: DeckControlsProps): ReactNode {
  return (
    <Row gap={spacing.md} justify="center" style={styles.controls}>
      <LabelledControl label="Skip">
        <IconButton
          icon={X}
          accessibilityLabel="Skip"
          variant="raised"
          size={DECISION_BUTTON_SIZE}
          onPress={() => onDecide('skipped')}
        />
      </LabelledControl>
      <LabelledControl label="Undo">
        <IconButton
          icon={Undo2}
          accessibilityLabel="Undo"
          size={UNDO_BUTTON_SIZE}
          isDisabled={!canUndo}
          onPress={onUndo}
        />
      </LabelledControl>
      <LabelledControl label="Keep" isPrimary>
        <IconButton
          icon={Heart}
          accessibilityLabel="Keep"
          variant="accent"
          size={DECISION_BUTTON_SIZE}
          isIconFilled
          onPress={() => onDecide('kept')}
        />
      </LabelledControl>
    </Row>
  );
}

function LabelledControl({
  label,
  isPrimary = false,
  children,
}: {
  label: string;
  isPrimary?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.control}>
      <View
        style={[
          commonStyles.centered,
          styles.ring,
          isPrimary && { backgroundColor: applyOpacity(colors.accent, 0.24) },
        ]}
      >
        {children}
      </View>
      <Text
        aria-hidden
        variant={isPrimary ? 'footnoteStrong' : 'footnote'}
        color={isPrimary ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: spacing.sm },
  control: { alignItems: 'center', gap: 2 },
  ring: { width: DECISION_BUTTON_SIZE + 2 * RING_WIDTH, aspectRatio: 1, borderRadius: radii.full },
});
