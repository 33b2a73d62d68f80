import type { ReviewComment } from '@creator/contracts/reviewApi';
import { formatFeedbackAge, getNameInitial } from '@creator/contracts/reviewRules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { Action } from '../../design-system/useActionRunner.ts';
import { formatCommentTime } from './formatCommentTime.ts';

const AVATAR_SIZE = 32;

type CommentRowProps = {
  comment: ReviewComment;
  authorColor: string;
  now: Date;
  isUnread: boolean;
  isSelected: boolean;
  onPress: Action;
};

export function CommentRow({ comment, authorColor, now, isUnread, isSelected, onPress }: CommentRowProps): ReactNode {
  const { colors } = useTheme();
  const { authorName, text, outputMs, createdAt } = comment;
  const timestamp = formatCommentTime(outputMs);
  return (
    <PressableScale
      aria-label={`${authorName} at ${timestamp}: ${text}`}
      accessibilityHint={`${isUnread ? 'New. ' : ''}Shows this moment of the cut`}
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.surface }]}
    >
      <View style={[commonStyles.centered, styles.avatar, { backgroundColor: authorColor }]}>
        <Text variant="footnoteStrong" color="textOnFill" allowFontScaling={false}>
          {getNameInitial(authorName)}
        </Text>
      </View>
      <View style={[commonStyles.fill, styles.content]}>
        <Row>
          <Text variant="calloutStrong" numberOfLines={1} style={commonStyles.shrink}>
            {authorName}
          </Text>
          <View style={[styles.timestamp, { backgroundColor: isSelected ? colors.textPrimary : colors.surface }]}>
            <Text
              variant="footnoteStrong"
              color={isSelected ? 'textInverse' : 'textPrimary'}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {timestamp}
            </Text>
          </View>
          <Text
            variant="footnote"
            color={isUnread ? 'accentText' : 'textTertiary'}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.age}
          >
            {isUnread ? 'New' : formatFeedbackAge(createdAt, now)}
          </Text>
        </Row>
        <Text variant="callout" color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {text}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.full },
  content: { gap: spacing.xs },
  timestamp: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.full },
  age: { flexShrink: 0, marginLeft: 'auto' },
});
