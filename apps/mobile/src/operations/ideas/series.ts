import type { Series } from '../../domain/brand.ts';
import { normalizeSearchText } from '../../domain/normalizeSearchText.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import { selectActiveBrand, selectBrandIdeas, selectBrandPosts } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Letter case and accents do not make a different name. */
export function findSeriesByName({ store }: AppRuntime, name: string): Series | undefined {
  const { series } = selectActiveBrand(store.getState());
  return series.find((candidate) => normalizeSearchText(candidate.name) === normalizeSearchText(name));
}

/** Returns the id of the active brand's series with that name, which is created when there is none. */
export function ensureSeries(runtime: AppRuntime, name: string): string {
  const { store, services } = runtime;
  const existingSeries = findSeriesByName(runtime, name);
  if (existingSeries) return existingSeries.id;
  const id = services.generateUuid();
  store.updateRecord('brands', selectActiveBrand(store.getState()).id, (brand) => {
    brand.series.push({ id, name: sanitizeText(name) });
  });
  return id;
}

export function renameSeries({ store }: AppRuntime, seriesId: string, name: string): void {
  store.updateRecord('brands', selectActiveBrand(store.getState()).id, (brand) => {
    const series = brand.series.find(({ id }) => id === seriesId);
    if (series) series.name = sanitizeText(name);
  });
}

/** Its ideas and posts stay, without a series. */
export function deleteSeries({ store }: AppRuntime, seriesId: string): void {
  const state = store.getState();
  const ideas = selectBrandIdeas(state).flatMap((idea) =>
    idea.seriesId === seriesId ? [{ ...idea, seriesId: null }] : [],
  );
  const posts = selectBrandPosts(state).flatMap((post) =>
    post.source?.seriesId === seriesId ? [{ ...post, source: { ...post.source, seriesId: null } }] : [],
  );
  store.saveRecords('ideas', ideas);
  store.saveRecords('posts', posts);
  store.updateRecord('brands', selectActiveBrand(state).id, (brand) => {
    brand.series = brand.series.filter(({ id }) => id !== seriesId);
  });
}
