import { countPostText, findPostProblems } from '@creator/contracts/platformRules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POST_STATUS_STYLES } from '../../../components/postStatusStyles.ts';
import { StatusLabel } from '../../../components/StatusLabel.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { hasPostText, type Post } from '../../../domain/post.ts';
import { selectIsEditableDraft, selectPostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { CharacterCounter } from '../CharacterCounter.tsx';
import { AVATAR_INDENT } from '../PlatformAvatar.tsx';
import { ProblemMessage } from '../ProblemMessage.tsx';
import { PlatformHeading } from './PlatformHeading.tsx';

type PostSummaryRowProps = { post: Post; cutExportId: string; isGenerating: boolean; onPress: Action };

function PostExcerpt({ post }: { post: Post }): ReactNode {
  const hashtagLine = post.hashtags.map((hashtag) => `#${hashtag}`).join(' ');
  const [leadText, ...otherTexts] = [post.title ?? '', post.caption, hashtagLine].filter((text) => text.trim() !== '');
  const [problem] = findPostProblems(post.platform, post);
  return (
    <>
      <Text variant="callout" color="textSecondary" numberOfLines={2}>
        {leadText?.replace(/\s+/g, ' ')}
      </Text>
      {otherTexts.length > 0 && (
        <Text variant="footnote" color="textTertiary" numberOfLines={1}>
          {otherTexts.join(' ')}
        </Text>
      )}
      {problem && post.state === 'draft' && <ProblemMessage message={problem.message} />}
    </>
  );
}

/** A draft that is not being edited, or a post that is already confirmed. */
export function PostSummaryRow({ post, cutExportId, isGenerating, onPress }: PostSummaryRowProps): ReactNode {
  const status = useAppState((state) => selectPostStatus(state, post));
  const isDraft = useAppState((state) => selectIsEditableDraft(state, post));
  const counters = countPostText(post.platform, post);
  const isEmptyDraft = isDraft && !hasPostText(post);
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <Row>
        <PlatformHeading platform={post.platform} />
        {isDraft ? (
          <CharacterCounter {...(counters.title ?? counters.caption)} />
        ) : (
          <StatusLabel {...POST_STATUS_STYLES[status]} />
        )}
      </Row>
      <View style={styles.text}>
        {hasPostText(post) && <PostExcerpt post={post} />}
        {isEmptyDraft && isGenerating && (
          <>
            <Skeleton height={16} />
            <Skeleton height={16} width="60%" />
          </>
        )}
        {isEmptyDraft && !isGenerating && (
          <Text variant="callout" color="textTertiary">
            Tap to write it
          </Text>
        )}
        {!isDraft && post.source?.cutExportId !== cutExportId && (
          <ProblemMessage color="warning" message="Uses an earlier export of this video." />
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 }, text: { gap: spacing.xs, marginLeft: AVATAR_INDENT } });
