import type { ReactNode } from 'react';
import { selectBrandIdeas } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { EmptyLibrary } from './EmptyLibrary.tsx';
import { IdeaLibrary } from './IdeaLibrary.tsx';

export function IdeasScreen(): ReactNode {
  const hasIdeas = useAppState((state) => selectBrandIdeas(state).length > 0);
  return hasIdeas ? <IdeaLibrary /> : <EmptyLibrary />;
}
