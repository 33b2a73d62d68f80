import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { ScreenList } from '../../design-system/ScreenList.tsx';
import type { Take } from '../../domain/take.ts';

type TakeListProps = {
  /** Oldest first. */
  takes: Take[];
  selectedTake: Take;
  renderTake: (take: Take) => ReactElement;
};

/** Shows the newest take first. It starts at `selectedTake`, and again whenever a take is added. */
export function TakeList({ takes, selectedTake, renderTake }: TakeListProps): ReactNode {
  const reversedTakes = [...takes].reverse();
  const selectedIndex = reversedTakes.indexOf(selectedTake);
  return (
    <ScreenList
      key={reversedTakes[0]?.id}
      role="radiogroup"
      data={reversedTakes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderTake(item)}
      initialScrollIndex={selectedIndex > 0 ? selectedIndex : undefined}
      initialScrollIndexParams={{ viewOffset: -spacing.xxxl }}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.sm } });
