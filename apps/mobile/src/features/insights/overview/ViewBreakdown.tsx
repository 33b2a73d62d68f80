import { PLATFORM_FEED_NAMES, type Platform } from '@creator/contracts/platforms';
import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState, type ReactNode } from 'react';
import { PlatformIcon } from '../../../components/PlatformIcon.tsx';
import { VideoHookTile } from '../../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { SegmentedControl, type Segment } from '../../../design-system/SegmentedControl.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Series } from '../../../domain/brand.ts';
import { getPeriodStartTime } from '../../../domain/insights/calculateViewTrend.ts';
import { groupViewCounts } from '../../../domain/insights/groupViewCounts.ts';
import type { MeasuredPost } from '../../../domain/insights/measuredPost.ts';
import { selectActiveBrand } from '../../../store/selectors.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { SectionHeading } from '../SectionHeading.tsx';
import { MedianComparison } from './MedianComparison.tsx';
import { NeutralTile, TILE_SIZE, type GroupAppearance } from './MedianRow.tsx';

type Dimension = 'videoHookType' | 'series' | 'platform';

const DIMENSION_SEGMENTS: Segment<Dimension>[] = [
  { value: 'videoHookType', label: 'Hook type' },
  { value: 'series', label: 'Series' },
  { value: 'platform', label: 'Platform' },
];

function getVideoHookTypeAppearance(type: VideoHookType): GroupAppearance {
  return { ...VIDEO_HOOK_TYPE_STYLES[type], tile: <VideoHookTile type={type} width={TILE_SIZE} /> };
}

function getSeriesAppearance({ name }: Series): GroupAppearance {
  return {
    label: name,
    tile: (
      <NeutralTile>
        <Icon icon={Layers} />
      </NeutralTile>
    ),
  };
}

function getPlatformAppearance(platform: Platform): GroupAppearance {
  return {
    label: PLATFORM_FEED_NAMES[platform],
    tile: (
      <NeutralTile>
        <PlatformIcon platform={platform} />
      </NeutralTile>
    ),
  };
}

type ViewBreakdownProps = { measuredPosts: readonly MeasuredPost[]; today: string; dayCount: number };

/** Compares the latest totals of the posts that were published within the period. */
export function ViewBreakdown({ measuredPosts, today, dayCount }: ViewBreakdownProps): ReactNode {
  const [dimension, setDimension] = useState<Dimension>('videoHookType');
  const brandSeries = useAppState((state) => selectActiveBrand(state).series);
  const groups = useMemo(() => {
    const periodStart = getPeriodStartTime(today, dayCount).toISOString();
    const periodPosts = measuredPosts.filter(({ publishedAt }) => publishedAt >= periodStart);
    const seriesById = new Map(brandSeries.map((series) => [series.id, series]));
    return {
      videoHookType: groupViewCounts(periodPosts, ({ post }) => post.source?.videoHookType ?? null),
      series: groupViewCounts(periodPosts, ({ post }) => seriesById.get(post.source?.seriesId ?? '') ?? null),
      platform: groupViewCounts(periodPosts, ({ post }) => post.platform),
    };
  }, [measuredPosts, brandSeries, today, dayCount]);

  return (
    <>
      <SegmentedControl segments={DIMENSION_SEGMENTS} selectedValue={dimension} onSelect={setDimension} />
      {dimension === 'videoHookType' && (
        <MedianComparison
          groups={groups.videoHookType}
          getAppearance={getVideoHookTypeAppearance}
          pluralNoun="hook types"
          dayCount={dayCount}
        />
      )}
      {dimension === 'series' && brandSeries.length === 0 && (
        <>
          <SectionHeading title="No series yet" />
          <Text variant="callout" color="textSecondary">
            Add related ideas to a series in Ideas. Their posts are compared here.
          </Text>
        </>
      )}
      {dimension === 'series' && brandSeries.length > 0 && (
        <MedianComparison
          groups={groups.series}
          getAppearance={getSeriesAppearance}
          pluralNoun="series"
          dayCount={dayCount}
        />
      )}
      {dimension === 'platform' && (
        <MedianComparison
          groups={groups.platform}
          getAppearance={getPlatformAppearance}
          pluralNoun="platforms"
          dayCount={dayCount}
        />
      )}
    </>
  );
}
