import { buildPublishedText } from '@creator/contracts/platformRules';
import type { Platform } from '@creator/contracts/platforms';
import type { PostText } from '@creator/contracts/postsApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';

/** The whole text that the platform receives. */
export function PostTextPreview({ platform, text }: { platform: Platform; text: PostText }): ReactNode {
  const { title, caption } = buildPublishedText(platform, text);
  const paragraphs = caption === '' ? ['No caption'] : caption.split('\n\n');
  return (
    <View style={styles.paragraphs}>
      {title ? <Text variant="callout">{title}</Text> : null}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="callout" color={caption === '' ? 'textTertiary' : 'textSecondary'}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.xs } });
