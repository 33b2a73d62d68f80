import { getReviewLinkStatus } from '@creator/contracts/reviewRules';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../design-system/Button.tsx';
import { Text } from '../../design-system/Text.tsx';
import { isLinkToCurrentCut, type ReviewLink } from '../../domain/reviewLink.ts';
import { requireTier } from '../../operations/billing/requireTier.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import type { IdeaCut } from '../../operations/first-cut/findCut.ts';
import { useRequestStatus } from '../../operations/request-queue/useRequestStatus.ts';
import { cancelLinkCreation, isLinkCreation } from '../../operations/review/createReviewLink.ts';
import { selectIsRevocationQueued } from '../../operations/review/revokeReviewLink.ts';
import { startLinkCreation } from '../../operations/review/startLinkCreation.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { UploadStatus } from './UploadStatus.tsx';

type ShareActionsProps = { ideaCut: IdeaCut; newestLink: ReviewLink | undefined; now: Date };

/** The sheet's main action: share the link, create one, or follow its upload. */
export function ShareActions({ ideaCut, newestLink, now }: ShareActionsProps): ReactNode {
  const runtime = useRuntime();
  const tier = useTier();
  const { cut } = ideaCut;
  const uploadStatus = useRequestStatus((payload) => isLinkCreation(payload, cut.id));
  const activeLink = useAppState((state) =>
    newestLink && getReviewLinkStatus(newestLink, now) === 'active' && !selectIsRevocationQueued(state, newestLink.id)
      ? newestLink
      : null,
  );
  const createLink = (): Promise<void> => startLinkCreation(runtime, ideaCut);

  if (uploadStatus) {
    return (
      <UploadStatus status={uploadStatus} onCancel={() => cancelLinkCreation(runtime, cut.id)} onRetry={createLink} />
    );
  }
  if (activeLink && isLinkToCurrentCut(activeLink, cut)) {
    return (
      <Button
        label="Share review link"
        icon={Share}
        onPress={() => runtime.services.shareSheet.shareText(activeLink.url)}
      />
    );
  }
  return (
    <>
      {activeLink && (
        <Text variant="footnote" color="warning">
          This link shows your cut from before your latest edits.
        </Text>
      )}
      {tier === 'studio' ? (
        <Button label={newestLink ? 'Create a new link' : 'Create review link'} icon={Link} onPress={createLink} />
      ) : (
        <Button
          label={newestLink ? 'Get Studio for a new link' : 'Unlock with Studio'}
          icon={Lock}
          onPress={() => requireTier(runtime, 'studio', 'reviewLinks')}
        />
      )}
    </>
  );
}
