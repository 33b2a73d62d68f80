import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { applyOpacity } from './colors.ts';
import { commonStyles } from './commonStyles.ts';
import { useTheme } from './theme.tsx';

const FADE_HEIGHT = 24;

type ScrollHandlers = Required<Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'>>;

/** Fills the free space with a scroll view, and fades each edge beyond which it has more content. */
export function ScrollFade({ children }: { children: (scrollHandlers: ScrollHandlers) => ReactNode }): ReactNode {
  const { background } = useTheme().colors;
  const transparentBackground = applyOpacity(background, 0);
  const scrollOffset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);

  const topStyle = useAnimatedStyle(() => ({ opacity: clamp(scrollOffset.get() / FADE_HEIGHT, 0, 1) }));
  const bottomStyle = useAnimatedStyle(() => {
    const hiddenHeight = contentHeight.get() - viewportHeight.get() - scrollOffset.get();
    return { opacity: clamp(hiddenHeight / FADE_HEIGHT, 0, 1) };
  });

  return (
    <View style={commonStyles.fill} onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}>
      {children({
        onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
        onContentSizeChange: (_width, height) => contentHeight.set(height),
      })}
      <Animated.View style={[styles.fade, styles.top, topStyle]}>
        <LinearGradient colors={[background, transparentBackground]} style={commonStyles.fill} />
      </Animated.View>
      <Animated.View style={[styles.fade, styles.bottom, bottomStyle]}>
        <LinearGradient colors={[transparentBackground, background]} style={commonStyles.fill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, left: 0, height: FADE_HEIGHT, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
