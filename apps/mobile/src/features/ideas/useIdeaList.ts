import { useDeferredValue, useMemo, useState } from 'react';
import { useServices } from '../../device/useServices.ts';
import type { Series } from '../../domain/brand.ts';
import type { IdeaStatus } from '../../domain/ideaStatus.ts';
import { selectActiveBrand, selectBrandIdeas, selectBrandPosts } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { buildIdeaList, searchIdeas, type IdeaListItem, type IdeaSortOrder } from './ideaList.ts';

type Criteria = { query: string; status: IdeaStatus | null; seriesId: string | null; sortOrder: IdeaSortOrder };

const NO_FILTERS = { query: '', status: null, seriesId: null };

const SORT_MENU_ITEMS: { label: string; sortOrder: IdeaSortOrder }[] = [
  { label: 'Newest first', sortOrder: 'newest' },
  { label: 'Oldest first', sortOrder: 'oldest' },
  { label: 'Furthest along', sortOrder: 'progress' },
  { label: 'A to Z', sortOrder: 'title' },
];

type IdeaList = {
  criteria: Criteria;
  /** The items that match the query and the series, whatever their status. */
  matchingItems: IdeaListItem[];
  visibleItems: IdeaListItem[];
  hasSeries: boolean;
  selectedSeries: Series | undefined;
  updateCriteria: (changes: Partial<Criteria>) => void;
  clearFilters: () => void;
  chooseSeries: () => Promise<void>;
  chooseSortOrder: () => Promise<void>;
};

/** The active brand's ideas, searched, filtered and sorted. */
export function useIdeaList(): IdeaList {
  const { dialogs } = useServices();
  const ideas = useAppState(selectBrandIdeas);
  const posts = useAppState(selectBrandPosts);
  const series = useAppState((state) => selectActiveBrand(state).series);
  const [criteria, setCriteria] = useState<Criteria>({ ...NO_FILTERS, sortOrder: 'newest' });
  const { status, sortOrder } = criteria;
  const query = useDeferredValue(criteria.query);
  const selectedSeries = series.find(({ id }) => id === criteria.seriesId);

  const allItems = useMemo(() => buildIdeaList(ideas, posts, sortOrder), [ideas, posts, sortOrder]);
  const matchingItems = useMemo(
    () =>
      searchIdeas(allItems, query, series).filter(({ idea }) => !selectedSeries || idea.seriesId === selectedSeries.id),
    [allItems, query, series, selectedSeries],
  );
  const visibleItems = useMemo(
    () => matchingItems.filter((item) => status === null || item.status === status),
    [matchingItems, status],
  );

  const updateCriteria: IdeaList['updateCriteria'] = (changes) =>
    setCriteria((current) => ({ ...current, ...changes }));

  return {
    criteria,
    matchingItems,
    visibleItems,
    hasSeries: series.length > 0,
    selectedSeries,
    updateCriteria,
    clearFilters: () => updateCriteria(NO_FILTERS),
    chooseSeries: async () => {
      const menuItems = [{ id: null, label: 'All series' }, ...series.map(({ id, name }) => ({ id, label: name }))];
      const menuItem = await dialogs.chooseMenuItem(menuItems, 'Show a series');
      if (menuItem) updateCriteria({ seriesId: menuItem.id });
    },
    chooseSortOrder: async () => {
      const menuItems = SORT_MENU_ITEMS.map((item) =>
        item.sortOrder === sortOrder ? { ...item, label: `✓ ${item.label}` } : item,
      );
      const menuItem = await dialogs.chooseMenuItem(menuItems, 'Sort ideas');
      if (menuItem) updateCriteria({ sortOrder: menuItem.sortOrder });
    },
  };
}
