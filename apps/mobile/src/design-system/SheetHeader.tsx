import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { MIN_TOUCH_SIZE } from './layout.ts';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';

export type SheetHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Shown beside the close button instead of a title. */
  headerContent?: ReactNode;
};

export function SheetHeader({ title, subtitle, headerContent }: SheetHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row align="flex-start">
      <View style={styles.content}>
        {headerContent}
        {title !== undefined && (
          <Text role="heading" variant="title1">
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="callout" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        accessibilityLabel="Close"
        onPress={() => {
          navigation.goBack();
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE } });
