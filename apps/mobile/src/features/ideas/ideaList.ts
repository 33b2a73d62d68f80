import type { Series } from '../../domain/brand.ts';
import { compareInstants } from '../../domain/compareInstants.ts';
import type { Idea } from '../../domain/idea.ts';
import { getIdeaStatus, IDEA_STATUSES, type IdeaStatus } from '../../domain/ideaStatus.ts';
import { normalizeSearchText } from '../../domain/normalizeSearchText.ts';
import type { Post } from '../../domain/post.ts';

export type IdeaListItem = { idea: Idea; status: IdeaStatus };

type Comparator = (left: IdeaListItem, right: IdeaListItem) => number;

const compareNewestFirst: Comparator = (left, right) => compareInstants(right.idea.createdAt, left.idea.createdAt);

/** `localeCompare` would create a collator for every comparison. */
const titleCollator = new Intl.Collator();

const COMPARATORS = {
  newest: compareNewestFirst,
  oldest: (left, right) => compareNewestFirst(right, left),
  progress: (left, right) =>
    IDEA_STATUSES.indexOf(right.status) - IDEA_STATUSES.indexOf(left.status) || compareNewestFirst(left, right),
  title: (left, right) => titleCollator.compare(left.idea.title, right.idea.title),
} satisfies Record<string, Comparator>;

export type IdeaSortOrder = keyof typeof COMPARATORS;

export function buildIdeaList(
  ideas: readonly Idea[],
  posts: readonly Post[],
  sortOrder: IdeaSortOrder,
): IdeaListItem[] {
  const postsByIdeaId = new Map<string | undefined, Post[]>(ideas.map(({ id }) => [id, []]));
  for (const post of posts) postsByIdeaId.get(post.source?.ideaId)?.push(post);
  return ideas
    .map((idea) => ({ idea, status: getIdeaStatus(idea, postsByIdeaId.get(idea.id) ?? []) }))
    .sort(COMPARATORS[sortOrder]);
}

/** A stored idea is immutable, so its text is normalized once and not on every keystroke. */
const searchTextCache = new WeakMap<Idea, string>();

function getSearchText(idea: Idea): string {
  const searchText =
    searchTextCache.get(idea) ??
    normalizeSearchText(
      [
        idea.title,
        idea.summary,
        idea.transcript,
        ...idea.videoHooks.filter(({ state }) => state === 'kept').map(({ text }) => text),
        ...idea.scripts.flatMap(({ currentVersion }) => currentVersion.beats.map(({ spokenText }) => spokenText)),
      ].join(' '),
    );
  searchTextCache.set(idea, searchText);
  return searchText;
}

/** The items that have every word of `query` in their text, kept video hooks, scripts or series name. */
export function searchIdeas(items: readonly IdeaListItem[], query: string, series: readonly Series[]): IdeaListItem[] {
  const terms = normalizeSearchText(query).split(' ').filter(Boolean);
  const seriesNames = new Map<string | null, string>(series.map(({ id, name }) => [id, normalizeSearchText(name)]));
  return items.filter(({ idea }) =>
    terms.every((term) => getSearchText(idea).includes(term) || seriesNames.get(idea.seriesId)?.includes(term)),
  );
}
