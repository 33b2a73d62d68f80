import { findExportedVideo } from '../../src/domain/exportedVideo.ts';
import { findCut } from '../../src/operations/first-cut/findCut.ts';
import { selectIsEditableDraft } from '../../src/operations/publishing/selectPostStatus.ts';

const hasDuplicates = (values) => new Set(values).size < values.length;

function hasMissingTake({ scripts, takes, cuts }) {
  const takeIds = [
    ...scripts.map(({ selectedTakeId }) => selectedTakeId),
    ...takes.map(({ reshootTarget }) => reshootTarget?.originalTakeId),
    ...cuts.flatMap((cut) => [...cut.clips, ...cut.replacedClips]).map(({ takeId }) => takeId),
  ];
  return takeIds.some((takeId) => takeId && !takes.some(({ id }) => id === takeId));
}

/** Storage cleanup deletes a published export's video and keeps its record. */
function listRequiredPaths({ ideas, posts, captureDraft, queuedRequests }) {
  const recordsText = JSON.stringify([...ideas.values(), captureDraft, ...queuedRequests.values()]);
  return (recordsText.match(/documents\/[^"]+/g) ?? []).filter((path) => {
    const videoPosts = [...posts.values()].filter(
      ({ source }) => findExportedVideo(ideas, source)?.cutExport.videoPath === path,
    );
    return videoPosts.length === 0 || videoPosts.some(({ state }) => state !== 'published');
  });
}

/** The invariants of the library that `state` and the files of `disk` violate. */
export function listInconsistencies(state, disk) {
  const { brands, profile, captureDraft } = state;
  const ideas = [...state.ideas.values()];
  const posts = [...state.posts.values()];
  const unpublishedPosts = posts.filter((post) => post.state !== 'published');
  const drafts = posts.filter((post) => selectIsEditableDraft(state, post));
  const payloads = [...state.queuedRequests.values()].filter(({ failure }) => !failure).map(({ payload }) => payload);

  const violations = {
    'an entry is unreadable': state.unreadableKeys.length > 0,
    'a file is missing': listRequiredPaths(state).some((path) => !disk.files.has(path)),
    'the active brand is missing': profile && !brands.has(profile.activeBrandId),
    'the brand of a record is missing': [...ideas, ...posts].some(({ brandId }) => !brands.has(brandId)),
    'a series is missing': ideas.some(
      ({ brandId, seriesId }) => seriesId && !brands.get(brandId)?.series.some(({ id }) => id === seriesId),
    ),
    'a take is missing': ideas.some(hasMissingTake),
    'a draft has no video in its brand': drafts.some(
      ({ source, brandId }) => findExportedVideo(state.ideas, source)?.idea.brandId !== brandId,
    ),
    'a cut has two unpublished posts for one platform': hasDuplicates(
      unpublishedPosts.map(({ source, platform }) => `${source.cutId}/${platform}`),
    ),
    'a post has two pending requests': hasDuplicates(payloads.flatMap(({ postId }) => postId ?? [])),
    'a confirmed post is missing': payloads.some(
      ({ type, postId }) => type === 'confirmPost' && !state.posts.has(postId),
    ),
    'the cut of a review link is missing': [...state.reviewLinks.values()].some((link) => !findCut(state, link)),
    'the capture draft is already an idea': state.ideas.has(captureDraft?.ideaId),
    'an idea is not counted': state.lifetimeCounts.ideaCount < ideas.length,
  };
  return Object.keys(violations).filter((description) => violations[description]);
}
