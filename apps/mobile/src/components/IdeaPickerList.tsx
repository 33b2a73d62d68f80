import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../design-system/layout.ts';
import { ListRow } from '../design-system/ListRow.tsx';
import { ScreenList } from '../design-system/ScreenList.tsx';
import { SearchField } from '../design-system/SearchField.tsx';
import { Separator } from '../design-system/Separator.tsx';
import type { Idea } from '../domain/idea.ts';
import { normalizeSearchText } from '../domain/normalizeSearchText.ts';
import { IdeaThumbnail } from './IdeaThumbnail.tsx';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_IDEA_COUNT = 8;

type IdeaPickerListProps = {
  ideas: readonly Idea[];
  describeIdea: (idea: Idea) => string;
  /** Makes the rows radio options. Null selects none. */
  selectedIdeaId?: string | null;
  onSelect: (ideaId: string) => void;
};

/** Fills a page sheet that does not scroll itself. */
export function IdeaPickerList({ ideas, describeIdea, selectedIdeaId, onSelect }: IdeaPickerListProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingIdeas = useMemo(() => filterByTitle(ideas, deferredQuery), [ideas, deferredQuery]);

  return (
    <>
      {ideas.length >= MIN_SEARCHABLE_IDEA_COUNT && (
        <View style={styles.search}>
          <SearchField label="Search titles" value={query} onChangeText={setQuery} />
        </View>
      )}
      <ScreenList
        key={deferredQuery}
        data={matchingIdeas}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No ideas match" message="Try another word from its title." />
        }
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
    </>
  );
}

function filterByTitle(ideas: readonly Idea[], query: string): Idea[] {
  const terms = normalizeSearchText(query).split(' ').filter(Boolean);
  return ideas.filter(({ title }) => terms.every((term) => normalizeSearchText(title).includes(term)));
}

function RowSeparator(): ReactNode {
  return <Separator inset={spacing.lg} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.xs },
});
