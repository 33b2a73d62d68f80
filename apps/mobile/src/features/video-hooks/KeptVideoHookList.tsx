import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { ScreenList } from '../../design-system/ScreenList.tsx';
import type { Idea } from '../../domain/idea.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { KeptListFooter } from './KeptListFooter.tsx';
import { KeptVideoHookCard } from './KeptVideoHookCard.tsx';

/** The whole screen of an idea's kept video hooks. The deck also shows it after its last card. */
export function KeptVideoHookList({ idea, headerAction }: { idea: Idea; headerAction?: ReactNode }): ReactNode {
  const keptVideoHooks = idea.videoHooks.filter(({ state }) => state === 'kept');
  const skippedCount = idea.videoHooks.filter(({ state }) => state === 'skipped').length;
  const undecidedCount = idea.videoHooks.filter(({ state }) => state === 'new').length;
  const isEmpty = keptVideoHooks.length === 0;
  const isReadOnly = useIsBrandReadOnly(idea.brandId);
  const banner = isReadOnly ? <ReadOnlyBrandBanner brandId={idea.brandId} /> : null;

  return (
    <Screen
      header={<NavigationBar title="Kept hooks" trailing={headerAction} />}
      isScrollable={isEmpty}
      footer={
        <KeptListFooter
          ideaId={idea.id}
          keptCount={keptVideoHooks.length}
          skippedCount={skippedCount}
          undecidedCount={undecidedCount}
        />
      }
    >
      {isEmpty ? (
        <>
          {banner}
          <EmptyState
            icon={Heart}
            title="Nothing kept yet"
            message={
              skippedCount > 0 && undecidedCount === 0
                ? 'Your skips shape the next nine. Or take a second look at these.'
                : 'Hooks you keep land here.'
            }
          />
        </>
      ) : (
        <ScreenList
          data={keptVideoHooks}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <KeptVideoHookCard ideaId={idea.id} videoHook={item} />
            </View>
          )}
          ListHeaderComponent={banner}
          ListHeaderComponentStyle={styles.item}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  item: { paddingBottom: spacing.md },
});
