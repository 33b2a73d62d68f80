import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, FadeIn } from 'react-native-reanimated';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import type { ViewHandle } from './TokenView.tsx';
import type { TokenAction } from './useTokenActions.ts';

const ARROW_SIZE = 12;

type ActionPopoverProps = { anchor: ViewHandle | null; actions: TokenAction[]; onDismiss: () => void };

/** A menu above `anchor`. It covers its parent, and a tap outside the menu dismisses it. */
export function ActionPopover({ anchor, actions, onDismiss }: ActionPopoverProps): ReactNode {
  const { colors } = useTheme();
  const layerRef = useRef<ViewHandle>(null);
  const [placement, setPlacement] = useState({ anchorX: 0, anchorY: 0, layerWidth: 0 });
  const [menuSize, setMenuSize] = useState({ width: 0, height: 0 });

  useLayoutEffect(() => {
    layerRef.current?.measureInWindow((layerX, layerY, layerWidth) => {
      anchor?.measureInWindow((x, y, width) =>
        setPlacement({ anchorX: x + width / 2 - layerX, anchorY: y - layerY, layerWidth }),
      );
    });
  }, [anchor]);

  const { anchorX, anchorY, layerWidth } = placement;
  const left = clamp(anchorX - menuSize.width / 2, spacing.sm, layerWidth - menuSize.width - spacing.sm);
  const fill = { backgroundColor: colors.textPrimary };

  return (
    <View ref={layerRef} aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      <Pressable role="button" aria-label="Close menu" onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <Animated.View
        entering={FadeIn.duration(150)}
        onLayout={(event) => setMenuSize(event.nativeEvent.layout)}
        style={[styles.menu, fill, { left, top: anchorY - menuSize.height - spacing.xs }]}
      >
        <View style={[styles.arrow, fill, { left: anchorX - left - ARROW_SIZE / 2 }]} />
        {actions.map(({ label, icon, run }) => (
          <PressableScale
            key={label}
            onPress={() => {
              onDismiss();
              return run();
            }}
            style={styles.item}
          >
            <Icon icon={icon} size={16} color="textInverse" />
            <Text variant="calloutStrong" color="textInverse" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {label}
            </Text>
          </PressableScale>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '97%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
  arrow: {
    position: 'absolute',
    bottom: -ARROW_SIZE / 2 + 1,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
