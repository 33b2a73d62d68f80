import type { Post } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requirePostChange } from './requirePostChange.ts';

/** Opens a scheduled or failed post for editing. Nothing changes until the user confirms it again. */
export async function startPostEdit(runtime: AppRuntime, post: Post): Promise<void> {
  if (await requirePostChange(runtime, post))
    runtime.navigation.navigate('PublishConfirm', { postIds: [post.id], isEditing: true });
}
