import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IdeaThumbnail } from '../../../components/IdeaThumbnail.tsx';
import { POST_STATUS_STYLES, type StatusStyle } from '../../../components/postStatusStyles.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import type { QueuedRequest } from '../../../domain/queuedRequest.ts';
import { selectRequestStatus, type RequestStatus } from '../../../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { OutboxRow, ROW_THUMBNAIL_SIZE } from './OutboxRow.tsx';

const REQUEST_STATUS_STYLES: Record<RequestStatus['state'], StatusStyle> = {
  queued: POST_STATUS_STYLES.queued,
  signInRequired: POST_STATUS_STYLES.queued,
  sending: POST_STATUS_STYLES.updating,
  failed: POST_STATUS_STYLES.failed,
};

/** A queued creation or revocation of a review link. */
export function ReviewRequestRow({
  request,
  hasSeparator,
}: {
  request: QueuedRequest;
  hasSeparator: boolean;
}): ReactNode {
  const { navigation, requestQueue } = useRuntime();
  const { payload } = request;
  const isCreation = payload.type === 'createReviewLink';
  const status = useAppState((state) => selectRequestStatus(state, request));
  const source = useAppState((state) => {
    if (payload.type === 'revokeReviewLink') return state.reviewLinks.get(payload.reviewLinkId);
    return isCreation ? payload.source : undefined;
  });
  const idea = useAppState((state) => source && state.ideas.get(source.ideaId));

  /** The revocation of a deleted idea's link has no sheet, and is sent again instead. */
  function openRequest(): void {
    if (!source) {
      requestQueue.retryRequest(request.id);
      return;
    }
    const reference = { ideaId: source.ideaId, cutId: source.cutId };
    navigation.navigate('FirstCut', reference);
    navigation.navigate('ReviewComments', reference);
  }

  return (
    <OutboxRow
      thumbnail={
        idea ? (
          <IdeaThumbnail idea={idea} {...ROW_THUMBNAIL_SIZE} />
        ) : (
          <View style={[commonStyles.centered, ROW_THUMBNAIL_SIZE]}>
            <Icon icon={Unlink} color="textSecondary" />
          </View>
        )
      }
      title={isCreation ? 'Create review link' : 'Turn off review link'}
      subtitle={idea?.title ?? 'Deleted idea'}
      status={REQUEST_STATUS_STYLES[status.state]}
      uploadProgress={isCreation && status.state === 'sending' ? status.progress : undefined}
      hasSeparator={hasSeparator}
      onPress={openRequest}
    />
  );
}
