import { findExportedVideo, type CutExportIds } from '../../domain/exportedVideo.ts';
import { isManuallyPublished } from '../../domain/post.ts';
import { selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { requireWritableBrand } from '../brands/requireWritableBrand.ts';
import { isVideoMissing } from '../takes/isVideoMissing.ts';
import { generatePostDrafts } from './generatePostDrafts.ts';
import { addPostDraft, moveDraftsToExport, selectCutPosts } from './postDrafts.ts';

/**
 * Opens Adapt for an export. The first time for a cut, it needs Pro and drafts a post for each of the user's
 * platforms. After that it costs nothing: drafts move to this export, and confirmed posts keep theirs.
 */
export async function startAdapt(runtime: AppRuntime, { ideaId, cutId, cutExportId }: CutExportIds): Promise<void> {
  const { store, navigation } = runtime;
  const ids = { ideaId, cutId, cutExportId };
  const isFirstAdapt = (): boolean => selectCutPosts(store.getState(), cutId).every(isManuallyPublished);
  if (isFirstAdapt() && !(await requireTier(runtime, 'pro', 'publishing'))) return;
  const video = findExportedVideo(store.getState().ideas, ids);
  if (!video || !(await requireWritableBrand(runtime, video.idea.brandId))) return;
  if (isVideoMissing(runtime.services.files, video.cutExport)) {
    navigation.navigate('CutExport', { ideaId, cutId, destination: 'adapt' });
    return;
  }

  moveDraftsToExport(runtime, video);
  navigation.navigate('Adapt', ids);
  if (!isFirstAdapt()) return;

  const postedPlatforms = selectCutPosts(store.getState(), cutId).map(({ platform }) => platform);
  const platforms = selectProfile(store.getState()).platforms.filter((platform) => !postedPlatforms.includes(platform));
  for (const platform of platforms) addPostDraft(runtime, video, platform);
  if (platforms.length > 0) await generatePostDrafts(runtime, ids);
}
