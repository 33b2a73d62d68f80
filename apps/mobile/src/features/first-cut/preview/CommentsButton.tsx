import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { listUnreadTimes } from '../../../domain/reviewLink.ts';
import { selectCutReviewLinks } from '../../../operations/review/selectCutReviewLinks.ts';
import { useReviewPolling } from '../../../operations/review/useReviewPolling.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { ToolButton } from './ToolButton.tsx';

/** Renders nothing until the cut has a review link. */
export function CommentsButton(): ReactNode {
  const navigation = useNavigation();
  const { reference } = useCutEditor();
  const reviewLinks = useAppState((state) => selectCutReviewLinks(state, reference.cutId));
  useReviewPolling(reference.cutId);
  if (reviewLinks.length === 0) return null;
  return (
    <ToolButton
      label="Comments"
      icon={MessageCircle}
      unreadCount={reviewLinks.flatMap(listUnreadTimes).length}
      onPress={() => navigation.navigate('ReviewComments', reference)}
    />
  );
}
