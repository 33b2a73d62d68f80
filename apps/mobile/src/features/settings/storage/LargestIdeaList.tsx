import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IdeaThumbnail } from '../../../components/IdeaThumbnail.tsx';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { formatByteCount } from '../../../domain/formatByteCount.ts';
import { rankIdeasBySize, type FileSizes } from '../../../domain/storageUsage.ts';
import { selectBrandIdeas } from '../../../store/selectors.ts';
import { useAppState } from '../../../store/useAppState.ts';

const MAX_LISTED_IDEA_COUNT = 5;

export function LargestIdeaList({ fileSizes }: { fileSizes: FileSizes }): ReactNode {
  const navigation = useNavigation();
  const ideas = useAppState(selectBrandIdeas);
  const hasSeveralBrands = useAppState(({ brands }) => brands.size > 1);
  const largestIdeas = rankIdeasBySize(ideas, fileSizes).slice(0, MAX_LISTED_IDEA_COUNT);
  if (largestIdeas.length === 0) return null;
  return (
    <GroupedList
      title={hasSeveralBrands ? 'Largest ideas in this brand' : 'Largest ideas'}
      footnote="Deleting an idea frees its takes too. Its published posts still count toward your streak and insights."
    >
      {largestIdeas.map(({ idea, byteCount }) => (
        <ListRow
          key={idea.id}
          leading={<IdeaThumbnail idea={idea} width={36} height={46} />}
          title={idea.title}
          value={formatByteCount(byteCount)}
          onPress={() => navigation.navigate('IdeaDetail', { ideaId: idea.id })}
        />
      ))}
    </GroupedList>
  );
}
