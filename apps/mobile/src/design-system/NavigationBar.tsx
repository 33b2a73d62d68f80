import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from './layout.ts';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from './typography.ts';
import type { Action } from './useActionRunner.ts';

type NavigationBarProps = {
  title?: string;
  subtitle?: string;
  /** Replaces the title. */
  center?: ReactNode;
  trailing?: ReactNode;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  /** Replaces going back. */
  onBack?: Action;
};

export function NavigationBar({
  title,
  subtitle,
  center,
  trailing,
  isModal = false,
  onBack,
}: NavigationBarProps): ReactNode {
  const navigation = useNavigation();
  const goBack = (): void => {
    navigation.goBack();
  };
  return (
    <Row style={styles.bar}>
      <Row style={styles.side}>
        <IconButton
          icon={isModal ? X : ChevronLeft}
          accessibilityLabel={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? goBack}
        />
      </Row>
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <Row justify="flex-end" style={styles.side}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, paddingBottom: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  center: { flexShrink: 1, alignItems: 'center' },
});
