import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../design-system/SegmentedControl.tsx';
import { useServices } from '../../../device/useServices.ts';
import { findDropOffs, isDetailedCurve, MIN_DROP_OFF_VIEW_COUNT } from '../../../domain/insights/findDropOffs.ts';
import type { Post } from '../../../domain/post.ts';
import { decodeRetentionCurve, getLatestViewCount, type PostMetrics } from '../../../domain/postMetrics.ts';
import { RetentionChart } from '../charts/RetentionChart.tsx';
import { formatPercentage } from '../formatPercentage.ts';
import { formatVideoPosition } from '../formatVideoPosition.ts';
import { analyzeDropOff, type DropOffSpeech } from './analyzeDropOff.ts';
import { DropOffCard, NoDropOffCard } from './DropOffCard.tsx';
import { TrimButton } from './TrimButton.tsx';
import type { PublishedVideo } from './usePublishedVideo.ts';
import { AverageFigure, WatchFigure } from './WatchFigure.tsx';
import { WatchTimeLayout } from './WatchTimeLayout.tsx';

function renderTrimButton(video: PublishedVideo | null, speech: DropOffSpeech | null): ReactNode {
  if (!video || speech?.kind !== 'sentence') return null;
  const { trim } = speech;
  if (trim.status !== 'available' && trim.status !== 'applied') return null;
  return <TrimButton reference={{ ideaId: video.idea.id, cutId: video.cut.id }} trim={trim} />;
}

type RetentionReportProps = { post: Post; metrics: PostMetrics; video: PublishedVideo | null };

/** For a post whose platform reported a retention curve. The largest drop-off is selected at first. */
export function RetentionReport({ post, metrics, video }: RetentionReportProps): ReactNode {
  const { files } = useServices();
  const [selectedStartRatio, setSelectedStartRatio] = useState<number | null>(null);
  const curve = decodeRetentionCurve(metrics);
  const isDetailed = isDetailedCurve(curve);
  const durationMs = video?.cutExport.durationMs ?? null;
  const hasEnoughViews = (getLatestViewCount(post) ?? Infinity) >= MIN_DROP_OFF_VIEW_COUNT;
  const dropOffs = hasEnoughViews ? findDropOffs(curve, durationMs) : [];
  const dropOff = dropOffs.find(({ startRatio }) => startRatio === selectedStartRatio) ?? dropOffs[0] ?? null;
  const speech = dropOff && analyzeDropOff(files, { dropOff, isDetailed, video });
  const segments = dropOffs
    .map(({ startRatio, lossRatio }) => ({
      value: startRatio,
      label: `−${formatPercentage(lossRatio)} at ${formatVideoPosition(startRatio, durationMs)}`,
    }))
    .sort((left, right) => left.value - right.value);

  return (
    <WatchTimeLayout post={post} footer={renderTrimButton(video, speech)}>
      {metrics.averageWatchMs === null ? (
        <WatchFigure value={formatPercentage(curve.at(-1)?.viewerRatio ?? 0)} caption="watch to the end" />
      ) : (
        <AverageFigure averageWatchMs={metrics.averageWatchMs} durationMs={durationMs} />
      )}
      <RetentionChart
        key={dropOff?.startRatio}
        curve={curve}
        videoAxis={{ durationMs, beatSpans: video?.timeline.beatSpans ?? [] }}
        dropOff={dropOff}
      />
      {dropOff && segments.length > 1 && (
        <SegmentedControl segments={segments} selectedValue={dropOff.startRatio} onSelect={setSelectedStartRatio} />
      )}
      {dropOff && speech ? (
        <DropOffCard post={post} video={video} dropOff={dropOff} speech={speech} />
      ) : (
        <NoDropOffCard post={post} hasEnoughViews={hasEnoughViews} isDetailed={isDetailed} />
      )}
    </WatchTimeLayout>
  );
}
