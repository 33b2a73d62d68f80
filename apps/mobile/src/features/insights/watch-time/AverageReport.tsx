import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { findRangeAt } from '../../../domain/insights/buildSpeechTimeline.ts';
import type { Post } from '../../../domain/post.ts';
import { AverageWatchChart } from '../charts/AverageWatchChart.tsx';
import { describeMissingSpeech } from './describeMissingSpeech.ts';
import { FindingCard } from './FindingCard.tsx';
import { SentenceExcerpt } from './SentenceExcerpt.tsx';
import type { PublishedVideo } from './usePublishedVideo.ts';
import { AverageFigure } from './WatchFigure.tsx';
import { WatchTimeLayout } from './WatchTimeLayout.tsx';

type AverageReportProps = { post: Post; video: PublishedVideo | null; averageWatchMs: number };

function AverageFinding({ post, video, averageWatchMs }: AverageReportProps): ReactNode {
  const note = {
    icon: Info,
    text: `${PLATFORM_NAMES[post.platform]} gave only an average. Some viewers leave sooner and some stay longer.`,
  };
  if (video && averageWatchMs >= video.cutExport.durationMs) {
    return (
      <FindingCard title="They watch it all" note={note}>
        The average view lasts the whole video. Replays count toward it.
      </FindingCard>
    );
  }

  const { sentences = [], beatSpans = [] } = video?.timeline ?? {};
  const sentence = findRangeAt(sentences, averageWatchMs);
  const beatSpan = findRangeAt(beatSpans, averageWatchMs);
  const momentText = beatSpan ? `in beat ${beatSpan.beatIndex + 1}` : `at ${formatDuration(averageWatchMs)}`;
  return (
    <FindingCard title={`The average viewer leaves ${momentText}`} note={note} spokenText={sentence?.text}>
      {sentence ? <SentenceExcerpt sentences={sentences} sentence={sentence} /> : describeMissingSpeech(post, video)}
    </FindingCard>
  );
}

/** For a post whose platform reported an average watch time and no curve. */
export function AverageReport({ post, video, averageWatchMs }: AverageReportProps): ReactNode {
  return (
    <WatchTimeLayout post={post}>
      <AverageFigure averageWatchMs={averageWatchMs} durationMs={video?.cutExport.durationMs ?? null} />
      {video && (
        <AverageWatchChart
          averageWatchMs={averageWatchMs}
          durationMs={video.cutExport.durationMs}
          beatSpans={video.timeline.beatSpans}
        />
      )}
      <AverageFinding post={post} video={video} averageWatchMs={averageWatchMs} />
    </WatchTimeLayout>
  );
}
