import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { ListRow } from '../../design-system/ListRow.tsx';
import type { Idea } from '../../domain/idea.ts';
import { selectCanMoveIdea } from '../../operations/ideas/moveIdeaToBrand.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useIdeaEdits } from './useIdeaEdits.ts';

export function IdeaBrandRow({ idea }: { idea: Idea }): ReactNode {
  const { chooseBrand } = useIdeaEdits(idea);
  const brandName = useAppState(({ brands }) => brands.get(idea.brandId)?.name);
  const canMove = useAppState((state) => selectCanMoveIdea(state, idea.id));
  return (
    <ListRow
      icon={CircleUserRound}
      title="Brand"
      subtitle={canMove ? undefined : 'Stays with its posts'}
      value={brandName}
      onPress={canMove ? chooseBrand : undefined}
    />
  );
}
