import type { Post } from '../../../domain/post.ts';
import { formatPostTime } from '../../../domain/postTime.ts';
import { describePostFailure } from '../outbox/describePostFailure.ts';
import type { DeliveryPhase } from './selectDeliveryPhase.ts';

function describeSchedule(posts: Post[], now: Date): string {
  const times = [
    ...new Set(posts.flatMap((post) => (post.state === 'scheduled' ? (post.scheduledAt ?? []) : []))),
  ].sort();
  const timeTexts = times.map((time) => formatPostTime(time, now));
  return `${timeTexts.join(' · ')}\n${posts.length > 1 ? 'They go' : 'It goes'} out even if your phone is off.`;
}

function describeFailures(posts: Post[]): string {
  const [failedPost, ...otherFailedPosts] = posts.filter(({ state }) => state === 'failed');
  if (!failedPost) return 'A post ran into trouble. Open Going out to see why and fix it.';
  if (otherFailedPosts.length > 0)
    return `${otherFailedPosts.length + 1} posts ran into trouble. Open Going out to see why and fix them.`;
  return describePostFailure(failedPost).message;
}

export function describeDeliveryPhase(phase: DeliveryPhase, posts: Post[], streakDayCount: number, now: Date): string {
  switch (phase) {
    case 'uploading':
      return 'Keep the app open until this finishes.';
    case 'queued':
      return 'Nothing is scheduled yet. It sends as soon as the app can reach us.';
    case 'publishing':
      return 'We’ll take it from here.\nYou can close the app.';
    case 'failed':
      return describeFailures(posts);
    case 'scheduled':
      return describeSchedule(posts, now);
    case 'published':
      return streakDayCount > 0 ? `That’s day ${streakDayCount} of your streak.` : 'Post today to start a new streak.';
  }
}
