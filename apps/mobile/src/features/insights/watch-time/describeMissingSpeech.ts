import type { Post } from '../../../domain/post.ts';
import type { PublishedVideo } from './usePublishedVideo.ts';

/** Why no sentence can be shown for a moment of the post's video, in the user's words. */
export function describeMissingSpeech(post: Post, video: PublishedVideo | null): string {
  if (!post.source) return 'This video was made on another iPhone, so its words aren’t here.';
  if (!video) return 'You deleted this video, so its words aren’t here.';
  return video.timeline.sentences.length === 0 ? 'This video has no transcript.' : 'Nothing is said here.';
}
