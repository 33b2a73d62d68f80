import { getReviewLinkStatus, type ReviewLinkStatus } from '@creator/contracts/reviewRules';
import dayjs from 'dayjs';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import { selectIsRevocationQueued } from '../../operations/review/revokeReviewLink.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';
import { copyLink, openLinkMenu } from './openLinkMenu.ts';

type LinkRowStatus = ReviewLinkStatus | 'revoking' | 'revokingOffline' | 'revokingSignedOut';

type LinkRowProps = { reviewLink: ReviewLink; now: Date; isEarlier?: boolean };

function selectRowStatus(state: AppState, reviewLink: ReviewLink, now: Date): LinkRowStatus {
  const status = getReviewLinkStatus(reviewLink, now);
  if (status !== 'active' || !selectIsRevocationQueued(state, reviewLink.id)) return status;
  if (state.account?.userId !== reviewLink.userId || state.account.isSessionExpired) return 'revokingSignedOut';
  return state.isOnline ? 'revoking' : 'revokingOffline';
}

function describeLink(
  { expiresAt, revokedAt }: ReviewLink,
  status: LinkRowStatus,
  linkName: string,
): { title: string; detail: string } {
  const endDate = dayjs(revokedAt ?? expiresAt).format('MMM D');
  return {
    active: { title: `${linkName} is live`, detail: `Expires ${endDate}` },
    revoking: { title: `${linkName} is still live`, detail: 'Turning it off…' },
    revokingOffline: { title: `${linkName} is still live`, detail: 'It turns off when you’re back online.' },
    revokingSignedOut: {
      title: `${linkName} is still live`,
      detail: 'It turns off when the account that shared it signs in.',
    },
    revoked: { title: `${linkName} is off`, detail: `Turned off ${endDate}` },
    expired: { title: `${linkName} has expired`, detail: `Ended ${endDate}` },
  }[status];
}

export function LinkRow({ reviewLink, now, isEarlier = false }: LinkRowProps): ReactNode {
  const runtime = useRuntime();
  const status = useAppState((state) => selectRowStatus(state, reviewLink, now));
  const { title, detail } = describeLink(reviewLink, status, isEarlier ? 'Earlier link' : 'Review link');
  return (
    <Row gap={spacing.md}>
      <Icon icon={status === 'revoked' || status === 'expired' ? Unlink : Link} color="textSecondary" />
      <View accessible style={commonStyles.fill}>
        <Text variant="calloutStrong">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </View>
      {status === 'active' && (
        <Row>
          {!isEarlier && (
            <Button
              label="Copy"
              accessibilityLabel="Copy link"
              icon={Copy}
              size="small"
              variant="secondary"
              onPress={() => copyLink(runtime, reviewLink)}
            />
          )}
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={isEarlier ? 'Earlier link options' : 'Link options'}
            onPress={() => openLinkMenu(runtime, reviewLink)}
          />
        </Row>
      )}
    </Row>
  );
}
