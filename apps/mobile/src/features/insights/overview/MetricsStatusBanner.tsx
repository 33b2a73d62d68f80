import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ReadOnlyBanner } from '../../../components/ReadOnlyBanner.tsx';
import { useAccountLinking } from '../../../components/useAccountLinking.ts';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { listStalePlatforms, type StalePlatform } from '../../../domain/insights/listStalePlatforms.ts';
import { findLatestFetchTime, type MeasuredPost } from '../../../domain/insights/measuredPost.ts';
import { findLinkedAccount } from '../../../domain/linkedAccount.ts';
import { formatPostTime } from '../../../domain/postTime.ts';
import { requireSession } from '../../../operations/account/requireSession.ts';
import { useTier } from '../../../operations/billing/useTier.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { selectProfile } from '../../../store/selectors.ts';
import { useAppState } from '../../../store/useAppState.ts';

function describeLastUpdate(fetchedAt: string | null, now: Date): string {
  return fetchedAt === null ? 'No views have come in yet.' : `Last update: ${formatPostTime(fetchedAt, now)}.`;
}

function UnlinkedBanner({
  platform,
  fetchedAt,
  brandId,
  now,
}: StalePlatform & { brandId: string; now: Date }): ReactNode {
  const { startLinking } = useAccountLinking({ brandId, platform });
  return (
    <StatusBanner
      severity="warning"
      icon={TriangleAlert}
      title={`${PLATFORM_NAMES[platform]} isn’t updating`}
      message={describeLastUpdate(fetchedAt, now)}
      action={{ label: 'Relink', onPress: startLinking }}
    />
  );
}

type MetricsStatusBannerProps = { measuredPosts: readonly MeasuredPost[]; now: Date };

/** The foremost reason why the figures are not being updated, when there is one. */
export function MetricsStatusBanner({ measuredPosts, now }: MetricsStatusBannerProps): ReactNode {
  const runtime = useRuntime();
  const tier = useTier();
  const isOnline = useAppState((state) => state.isOnline);
  const account = useAppState((state) => state.account);
  const brandId = useAppState((state) => selectProfile(state).activeBrandId);
  const message = describeLastUpdate(findLatestFetchTime(measuredPosts), now);

  // The cached tier expires without a connection or a session, so these two come before the tier.
  if (!isOnline) return <StatusBanner severity="warning" icon={CloudOff} title="You’re offline" message={message} />;
  if (account?.isSessionExpired) {
    const action = { label: 'Sign in', onPress: () => requireSession(runtime) };
    return (
      <StatusBanner
        severity="warning"
        icon={TriangleAlert}
        title="You’re signed out"
        message={message}
        action={action}
      />
    );
  }
  if (tier === 'free') return <ReadOnlyBanner requiredTier="pro" reason="insights" />;

  const stalePlatforms = listStalePlatforms(measuredPosts, now);
  const unlinkedPlatform = stalePlatforms.find(
    ({ platform }) => findLinkedAccount(account, { brandId, platform })?.status !== 'active',
  );
  if (unlinkedPlatform) return <UnlinkedBanner {...unlinkedPlatform} brandId={brandId} now={now} />;

  const [stalePlatform] = stalePlatforms;
  if (!stalePlatform) return null;
  return (
    <StatusBanner
      severity="warning"
      icon={TriangleAlert}
      title={`${stalePlatforms.length > 1 ? 'Your' : PLATFORM_NAMES[stalePlatform.platform]} views are out of date`}
      message={`${describeLastUpdate(stalePlatform.fetchedAt, now)}\nWe check again every 6 hours.`}
    />
  );
}
