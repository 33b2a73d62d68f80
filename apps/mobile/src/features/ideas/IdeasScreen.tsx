import type { ReactNode } from 'react';
import { selectBrandIdeas, selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { EmptyLibrary } from './EmptyLibrary.tsx';
import { IdeaLibrary } from './IdeaLibrary.tsx';

export function IdeasScreen(): ReactNode {
  const hasIdeas = useAppState((state) => selectBrandIdeas(state).length > 0);
  const { activeBrandId } = useAppState(selectProfile);
  return hasIdeas ? (
    <IdeaLibrary key={activeBrandId} brandId={activeBrandId} />
  ) : (
    <EmptyLibrary brandId={activeBrandId} />
  );
}
