import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { MIN_DROP_OFF_VIEW_COUNT, type DropOff } from '../../../domain/insights/findDropOffs.ts';
import type { Post } from '../../../domain/post.ts';
import { formatVideoPosition } from '../formatVideoPosition.ts';
import type { DropOffSpeech, SentenceTrim } from './analyzeDropOff.ts';
import { describeMissingSpeech } from './describeMissingSpeech.ts';
import { FindingCard, type FindingNote } from './FindingCard.tsx';
import { SentenceExcerpt } from './SentenceExcerpt.tsx';
import type { PublishedVideo } from './usePublishedVideo.ts';

function describeTrim(trim: SentenceTrim): FindingNote {
  switch (trim.status) {
    case 'available':
      return { icon: Scissors, text: `New length ${formatDuration(trim.durationMs)}. Your post stays as it is.` };
    case 'applied':
      return { icon: Check, text: `Trimmed to ${formatDuration(trim.durationMs)}. Your post is unchanged.` };
    case 'replaced':
      return { icon: Check, text: 'You’ve reshot this beat since. Your post is unchanged.' };
    case 'essential':
      return { icon: Info, text: 'The video needs this part. Try rewording it next time.' };
    case 'footageMissing':
      return { icon: Info, text: 'The footage is no longer on this iPhone, so it can’t be trimmed.' };
  }
}

function describeQuartiles({ platform }: Post): FindingNote {
  const text = `${PLATFORM_NAMES[platform]} counts viewers only at each quarter, so it can’t point to one sentence.`;
  return { icon: Info, text };
}

type NoDropOffCardProps = { post: Post; hasEnoughViews: boolean; isDetailed: boolean };

export function NoDropOffCard({ post, hasEnoughViews, isDetailed }: NoDropOffCardProps): ReactNode {
  if (!hasEnoughViews) {
    return (
      <FindingCard title="Too early to call">
        Under {MIN_DROP_OFF_VIEW_COUNT} views, a few people leaving looks like a drop-off.
      </FindingCard>
    );
  }
  return isDetailed ? (
    <FindingCard title="No sharp drop-off">
      After the opening, no moment loses viewers much faster than the rest.
    </FindingCard>
  ) : (
    <FindingCard title="No quarter stands out" note={describeQuartiles(post)}>
      After the opening decline, none loses far more viewers than the others.
    </FindingCard>
  );
}

type DropOffCardProps = { post: Post; video: PublishedVideo | null; dropOff: DropOff; speech: DropOffSpeech };

export function DropOffCard({ post, video, dropOff, speech }: DropOffCardProps): ReactNode {
  const timeText = [dropOff.startRatio, dropOff.endRatio]
    .map((ratio) => formatVideoPosition(ratio, video?.cutExport.durationMs ?? null))
    .join(' to ');

  if (speech.kind === 'unknown') {
    return (
      <FindingCard title="Viewers leave here" timeText={video ? timeText : `${timeText} in`}>
        {describeMissingSpeech(post, video)}
      </FindingCard>
    );
  }
  if (speech.kind === 'passage') {
    return (
      <FindingCard title="Somewhere in here" timeText={timeText} note={describeQuartiles(post)}>
        {speech.text}
      </FindingCard>
    );
  }
  const { sentence, trim } = speech;
  return (
    <FindingCard
      title="They leave on this line"
      timeText={timeText}
      note={describeTrim(trim)}
      spokenText={sentence.text}
    >
      <SentenceExcerpt
        sentences={video?.timeline.sentences ?? []}
        sentence={sentence}
        isStruck={trim.status === 'available' || trim.status === 'applied'}
      />
    </FindingCard>
  );
}
