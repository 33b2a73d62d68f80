import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../design-system/layout.ts';
import { ListRow } from '../design-system/ListRow.tsx';
import { Separator } from '../design-system/Separator.tsx';
import type { Idea } from '../domain/idea.ts';
import { IdeaThumbnail } from './IdeaThumbnail.tsx';

type IdeaPickerListProps = {
  ideas: readonly Idea[];
  describeIdea: (idea: Idea) => string;
  /** Makes the rows radio options. Null selects none. */
  selectedIdeaId?: string | null;
  onSelect: (ideaId: string) => void;
};

/** Fills a page sheet that does not scroll itself. */
export function IdeaPickerList({ ideas, describeIdea, selectedIdeaId, onSelect }: IdeaPickerListProps): ReactNode {
  return (
    <FlashList
      data={ideas}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.list}
      renderItem={({ item: idea }) => (
        <ListRow
          leading={<IdeaThumbnail idea={idea} width={44} height={56} />}
          title={idea.title}
          subtitle={describeIdea(idea)}
          isSelected={selectedIdeaId === undefined ? undefined : idea.id === selectedIdeaId}
          onPress={() => onSelect(idea.id)}
        />
      )}
    />
  );
}

function RowSeparator(): ReactNode {
  return <Separator inset={spacing.lg} />;
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xs } });
