import type { ReviewComment } from '@creator/contracts/reviewApi';
import { createAuthorColorLookup, describeDecision } from '@creator/contracts/reviewRules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useActionRunner } from '../../design-system/useActionRunner.ts';
import type { Cut } from '../../domain/cut.ts';
import { isFeedbackUnread, type ReviewLink } from '../../domain/reviewLink.ts';
import { locateComment } from '../../operations/review/locateComment.ts';
import { markFeedbackRead } from '../../operations/review/markFeedbackRead.ts';
import { seekOpenCut } from '../../operations/review/seekOpenCut.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { CommentSelection } from './CommentActions.tsx';
import { CommentRow } from './CommentRow.tsx';

const DECISION_STYLES = {
  approved: { severity: 'success', icon: CircleCheck },
  changesRequested: { severity: 'warning', icon: Pencil },
} as const;

export type LinkFeedbackProps = {
  cut: Cut;
  reviewLink: ReviewLink;
  now: Date;
  selectedCommentId: string | undefined;
  onSelect: (selection: CommentSelection) => void;
};

/** One link's decision and comments. Showing them marks them as read, and they are labelled as new until it unmounts. */
export function LinkFeedback({ cut, reviewLink, now, selectedCommentId, onSelect }: LinkFeedbackProps): ReactNode {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { cutExportId, decision, comments } = reviewLink;
  const [initialReadUntil] = useState(reviewLink.readUntil);
  const getAuthorColor = createAuthorColorLookup(comments);

  useEffect(() => runAction(() => markFeedbackRead(runtime, reviewLink)), [runAction, runtime, reviewLink]);

  async function selectComment(comment: ReviewComment): Promise<void> {
    const location = await locateComment(runtime.services.files, cut, { cutExportId, outputMs: comment.outputMs });
    onSelect({ comment, location });
    seekOpenCut(runtime, { position: location.position, shouldPlay: false });
  }

  return (
    <>
      {decision && (
        <View style={styles.decision}>
          <StatusBanner {...DECISION_STYLES[decision.status]} title={describeDecision(decision)} />
        </View>
      )}
      {comments.map((comment) => (
        <CommentRow
          key={comment.id}
          comment={comment}
          authorColor={getAuthorColor(comment.authorName)}
          now={now}
          isUnread={isFeedbackUnread(comment, initialReadUntil)}
          isSelected={comment.id === selectedCommentId}
          onPress={() => selectComment(comment)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ decision: { marginHorizontal: spacing.md, marginBottom: spacing.xs } });
