import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import { POST_STATUS_STYLES } from '../../components/postStatusStyles.ts';
import { StatusLabel } from '../../components/StatusLabel.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import type { Post } from '../../domain/post.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { selectIsEditableDraft, selectPostStatus } from '../../operations/publishing/selectPostStatus.ts';
import { startAdapt } from '../../operations/publishing/startAdapt.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

export function IdeaPostRow({ post, now }: { post: Post; now: Date }): ReactNode {
  const runtime = useRuntime();
  const status = useAppState((state) => selectPostStatus(state, post));
  const isEditableDraft = useAppState((state) => selectIsEditableDraft(state, post));
  const time = post.state === 'scheduled' ? post.scheduledAt : post.publishedAt;
  const hasDestination = post.state !== 'published' || post.permalink !== null;

  async function openPost(): Promise<void> {
    if (post.permalink !== null) await runtime.services.openUrl(post.permalink);
    else if (isEditableDraft && post.source) await startAdapt(runtime, post.source);
    else runtime.navigation.navigate('Outbox');
  }

  return (
    <ListRow
      leading={<PlatformIcon platform={post.platform} size={20} />}
      title={PLATFORM_FEED_NAMES[post.platform]}
      subtitle={time === null ? undefined : formatPostTime(time, now)}
      trailing={<StatusLabel {...POST_STATUS_STYLES[status]} />}
      onPress={hasDestination ? openPost : undefined}
    />
  );
}
