import type { ReviewComment } from '@creator/contracts/reviewApi';
import { describeDecision } from '@creator/contracts/reviewRules';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { Separator } from '../../design-system/Separator.tsx';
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
import { LinkRow } from './LinkRow.tsx';
import { listFeedbackItems, type FeedbackItem } from './listFeedbackItems.ts';

/** Leaves the upper part of the video visible above the sheet. */
const MAX_HEIGHT_RATIO = 0.33;
/** A virtualized list needs a fixed height, which this many items always fill. A shorter list fits its content. */
const MIN_VIRTUALIZED_ITEM_COUNT = 12;
const DECISION_STYLES = {
  approved: { severity: 'success', icon: CircleCheck },
  changesRequested: { severity: 'warning', icon: Pencil },
} as const;

type FeedbackListProps = {
  cut: Cut;
  /** Newest first. */
  reviewLinks: ReviewLink[];
  now: Date;
  selectedCommentId: string | undefined;
  onSelect: (selection: CommentSelection) => void;
};

/** The links' decisions and comments. Showing them marks them as read, and they are labelled as new until it unmounts. */
export function FeedbackList({ cut, reviewLinks, now, selectedCommentId, onSelect }: FeedbackListProps): ReactNode {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [initialReadTimes] = useState(() => new Map(reviewLinks.map(({ id, readUntil }) => [id, readUntil])));
  const items = listFeedbackItems(reviewLinks, now);

  useEffect(() => {
    for (const reviewLink of reviewLinks) runAction(() => markFeedbackRead(runtime, reviewLink));
  }, [runAction, runtime, reviewLinks]);

  async function selectComment({ cutExportId }: ReviewLink, comment: ReviewComment): Promise<void> {
    const location = await locateComment(runtime.services.files, cut, { cutExportId, outputMs: comment.outputMs });
    onSelect({ comment, location });
    seekOpenCut(runtime, { position: location.position, shouldPlay: false });
  }

  function renderItem({ item }: { item: FeedbackItem }): ReactElement {
    switch (item.kind) {
      case 'earlierLink':
        return (
          <View style={styles.earlierLink}>
            <LinkRow reviewLink={item.reviewLink} now={now} isEarlier />
          </View>
        );
      case 'decision':
        return (
          <View style={styles.decision}>
            <StatusBanner {...DECISION_STYLES[item.decision.status]} title={describeDecision(item.decision)} />
          </View>
        );
      case 'comment':
        return (
          <CommentRow
            comment={item.comment}
            authorColor={item.authorColor}
            now={now}
            isUnread={isFeedbackUnread(item.comment, initialReadTimes.get(item.reviewLink.id) ?? null)}
            isSelected={item.comment.id === selectedCommentId}
            onPress={() => selectComment(item.reviewLink, item.comment)}
          />
        );
    }
  }

  return (
    <View>
      {items.length < MIN_VIRTUALIZED_ITEM_COUNT ? (
        <ScrollView alwaysBounceVertical={false} indicatorStyle="white" style={[styles.list, { maxHeight }]}>
          {items.map((item) => (
            <Fragment key={item.key}>{renderItem({ item })}</Fragment>
          ))}
        </ScrollView>
      ) : (
        <View style={[styles.list, { height: maxHeight }]}>
          <FlashList
            data={items}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={renderItem}
            indicatorStyle="white"
          />
        </View>
      )}
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  earlierLink: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  decision: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
