import { getReviewLinkStatus } from '@creator/contracts/reviewRules';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { Separator } from '../../design-system/Separator.tsx';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import { LinkFeedback, type LinkFeedbackProps } from './LinkFeedback.tsx';
import { LinkRow } from './LinkRow.tsx';

/** Leaves the upper part of the video visible above the sheet. */
const MAX_HEIGHT_RATIO = 0.33;

type FeedbackListProps = Omit<LinkFeedbackProps, 'reviewLink'> & { reviewLinks: ReviewLink[] };

/** An earlier link is listed while it has feedback, or can still be turned off. */
function shouldListEarlierLink(reviewLink: ReviewLink, now: Date): boolean {
  const { comments, decision } = reviewLink;
  return comments.length > 0 || decision !== null || getReviewLinkStatus(reviewLink, now) === 'active';
}

/** `reviewLinks` are ordered newest first. */
export function FeedbackList({ reviewLinks, now, ...feedbackProps }: FeedbackListProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <View>
      <ScrollView alwaysBounceVertical={false} indicatorStyle="white" style={[styles.list, { maxHeight }]}>
        {reviewLinks.map((reviewLink, index) => (
          <Fragment key={reviewLink.id}>
            {index > 0 && shouldListEarlierLink(reviewLink, now) && (
              <View style={styles.earlierLink}>
                <LinkRow reviewLink={reviewLink} now={now} isEarlier />
              </View>
            )}
            <LinkFeedback {...feedbackProps} reviewLink={reviewLink} now={now} />
          </Fragment>
        ))}
      </ScrollView>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  earlierLink: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
