import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactNode } from 'react';
import { LockedFeature } from '../../components/LockedFeature.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { SegmentedControl } from '../../design-system/SegmentedControl.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { listMeasuredPosts } from '../../domain/insights/measuredPost.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { usePublishedPosts } from '../../operations/metrics/usePublishedPosts.ts';
import { CoverageNote } from './overview/CoverageNote.tsx';
import { EmptyInsights } from './overview/EmptyInsights.tsx';
import { InsightsIllustration } from './overview/InsightsIllustration.tsx';
import { InsightsReport } from './overview/InsightsReport.tsx';
import { MetricsStatusBanner } from './overview/MetricsStatusBanner.tsx';

const PERIOD_SEGMENTS = [7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount}d` }));
const DEFAULT_DAY_COUNT = 30;

const BENEFITS = [
  { icon: TrendingUp, label: 'Views from every platform in one chart' },
  { icon: Trophy, label: 'Your best hooks, series and posts' },
  { icon: GalleryHorizontalEnd, label: 'Hooks and plans that follow results' },
];

export function InsightsScreen(): ReactNode {
  const now = useCurrentTime();
  const tier = useTier();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const publishedPosts = usePublishedPosts();
  const measuredPosts = useMemo(() => listMeasuredPosts(publishedPosts), [publishedPosts]);
  const hasViewCounts = measuredPosts.length > 0;

  if (tier === 'free' && !hasViewCounts) {
    return (
      <LockedFeature
        header={<LargeTitleHeader title="Insights" />}
        requiredTier="pro"
        reason="insights"
        illustration={<InsightsIllustration />}
        title="See what works, then make more of it"
        benefits={BENEFITS}
      />
    );
  }

  const periodControl = <SegmentedControl segments={PERIOD_SEGMENTS} selectedValue={dayCount} onSelect={setDayCount} />;
  return (
    <Screen header={<LargeTitleHeader title="Insights" trailing={hasViewCounts && periodControl} />}>
      {publishedPosts.length > 0 && <MetricsStatusBanner measuredPosts={measuredPosts} now={now} />}
      {hasViewCounts ? (
        <>
          <InsightsReport measuredPosts={measuredPosts} today={getLocalDate(now)} dayCount={dayCount} />
          <CoverageNote publishedPosts={publishedPosts} measuredPosts={measuredPosts} />
        </>
      ) : (
        <EmptyInsights publishedPosts={publishedPosts} />
      )}
    </Screen>
  );
}
