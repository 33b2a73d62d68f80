import { useMemo, type ReactNode } from 'react';
import { formatViewCount } from '../../../domain/formatViewCount.ts';
import { calculateViewTrend } from '../../../domain/insights/calculateViewTrend.ts';
import type { MeasuredPost } from '../../../domain/insights/measuredPost.ts';
import { DailyViewsChart } from '../charts/DailyViewsChart.tsx';
import { NextVideoCard } from './NextVideoCard.tsx';
import { PostResultList } from './PostResultList.tsx';
import { ViewBreakdown } from './ViewBreakdown.tsx';
import { ViewTotal } from './ViewTotal.tsx';

type InsightsReportProps = { measuredPosts: readonly MeasuredPost[]; today: string; dayCount: number };

export function InsightsReport({ measuredPosts, today, dayCount }: InsightsReportProps): ReactNode {
  const trend = useMemo(() => calculateViewTrend(measuredPosts, today, dayCount), [measuredPosts, today, dayCount]);
  return (
    <>
      <ViewTotal trend={trend} />
      <DailyViewsChart key={dayCount} days={trend.days} />
      <ViewBreakdown measuredPosts={measuredPosts} today={today} dayCount={dayCount} />
      <NextVideoCard />
      <PostResultList
        title="Top posts"
        caption={`Views in these ${dayCount} days`}
        rows={trend.topPosts.map(({ post, viewCount }) => ({ post, detail: formatViewCount(viewCount) }))}
      />
    </>
  );
}
