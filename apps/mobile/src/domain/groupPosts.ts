import { getLocalDate } from './localDate.ts';
import { comparePlatformOrder, type Post } from './post.ts';

/** The posts of one video at one time, in platform order. `time` is that of the earliest. */
export type PostGroup = { videoId: string; time: string; posts: [Post, ...Post[]] };

/** Identifies the video by its idea. A post from another phone has none, so its upload or time stands in. */
export function getVideoId({ id, source, mediaId, scheduledAt }: Post): string {
  return source?.ideaId ?? mediaId ?? scheduledAt ?? id;
}

/** When the post went out or was cancelled, else when it is due. */
export function getPostEventTime(post: Post): string {
  return post.publishedAt ?? post.cancelledAt ?? post.scheduledAt ?? post.createdAt;
}

/** Platforms finish at different moments, so posts match by their confirmed time and the local date of their event. */
export function groupPosts(posts: readonly Post[]): PostGroup[] {
  const groups = new Map<string, PostGroup>();
  for (const post of posts) {
    const videoId = getVideoId(post);
    const time = getPostEventTime(post);
    const key = `${videoId}/${post.scheduledAt ?? ''}/${getLocalDate(time)}`;
    const group = groups.get(key);
    if (group) {
      group.posts.push(post);
      if (time < group.time) group.time = time;
    } else {
      groups.set(key, { videoId, time, posts: [post] });
    }
  }
  for (const group of groups.values()) group.posts.sort(comparePlatformOrder);
  return [...groups.values()];
}
