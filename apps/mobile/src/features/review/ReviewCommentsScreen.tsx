import { getReviewLinkStatus } from '@creator/contracts/reviewRules';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import type { SheetHeaderProps } from '../../design-system/SheetHeader.tsx';
import { ThemeProvider } from '../../design-system/theme.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import type { CutReference } from '../../domain/cut.ts';
import { formatCount } from '../../domain/formatCount.ts';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import { findCut } from '../../operations/first-cut/findCut.ts';
import { selectCutReviewLinks } from '../../operations/review/selectCutReviewLinks.ts';
import { useAppState } from '../../store/useAppState.ts';
import { CommentActions, type CommentSelection } from './CommentActions.tsx';
import { FeedbackList } from './FeedbackList.tsx';
import { LinkRow } from './LinkRow.tsx';
import { ReviewIntroduction } from './ReviewIntroduction.tsx';
import { ShareActions } from './ShareActions.tsx';

function buildHeader(reviewLinks: ReviewLink[], now: Date): SheetHeaderProps {
  if (reviewLinks.length === 0) return { title: 'Send to a client' };
  const commentCount = reviewLinks.reduce((sum, { comments }) => sum + comments.length, 0);
  if (commentCount > 0) return { title: formatCount(commentCount, 'comment') };
  return reviewLinks.some((reviewLink) => getReviewLinkStatus(reviewLink, now) === 'active')
    ? { title: 'No comments yet', subtitle: 'They show up here as they’re written.' }
    : { title: 'No comments' };
}

/** Opens above First Cut, whose player it moves. */
export function ReviewCommentsScreen({ route }: StaticScreenProps<CutReference>): ReactNode {
  const now = useCurrentTime();
  const ideaCut = useAppState((state) => findCut(state, route.params));
  const reviewLinks = useAppState((state) => selectCutReviewLinks(state, route.params.cutId));
  const [selection, setSelection] = useState<CommentSelection | null>(null);
  if (!ideaCut) return null;
  const [newestLink] = reviewLinks;

  return (
    <ThemeProvider colorScheme="dark">
      <BottomSheet {...buildHeader(reviewLinks, now)}>
        {newestLink && (
          <FeedbackList
            cut={ideaCut.cut}
            reviewLinks={reviewLinks}
            now={now}
            selectedCommentId={selection?.comment.id}
            onSelect={setSelection}
          />
        )}
        {selection ? (
          <CommentActions ideaCut={ideaCut} selection={selection} onDone={() => setSelection(null)} />
        ) : (
          <>
            {newestLink ? <LinkRow reviewLink={newestLink} now={now} /> : <ReviewIntroduction />}
            <ShareActions ideaCut={ideaCut} newestLink={newestLink} now={now} />
          </>
        )}
      </BottomSheet>
    </ThemeProvider>
  );
}
