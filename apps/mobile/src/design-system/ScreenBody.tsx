import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from './commonStyles.ts';
import { SCREEN_MARGIN, spacing } from './layout.ts';
import { ScrollFade } from './ScrollFade.tsx';
import { useTheme } from './theme.tsx';

export type ScrollViewHandle = ComponentRef<typeof KeyboardAwareScrollView>;

export type ScreenBodyProps = {
  /** Actions that stay at the bottom, and rise with the keyboard. */
  footer?: ReactNode;
  /** Pass false for a screen that has its own list or fills the space. Its content then has no margins. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollViewHandle>;
  children: ReactNode;
};

/** The content and footer of a screen or page sheet. It keeps the focused text field above the keyboard and the footer. */
export function ScreenBody({
  footer,
  isScrollable = true,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenBodyProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : Math.max(insets.bottom, spacing.sm);
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer ? Math.max(0, footerHeight - bottomInset) : 0;

  return (
    <>
      {isScrollable ? (
        <ScrollFade>
          {(scrollHandlers) => (
            <KeyboardAwareScrollView
              {...scrollHandlers}
              ref={scrollViewRef}
              alwaysBounceVertical={false}
              bottomOffset={heightAboveKeyboard + spacing.xxl}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              style={commonStyles.fill}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
                contentStyle,
              ]}
            >
              {children}
            </KeyboardAwareScrollView>
          )}
        </ScrollFade>
      ) : (
        <View style={[commonStyles.fill, { paddingBottom: footer ? 0 : bottomInset }, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => {
            setFooterHeight(event.nativeEvent.layout.height);
          }}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.sm, backgroundColor: colors.background }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
