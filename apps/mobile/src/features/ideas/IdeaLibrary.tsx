import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureButton } from '../../components/CaptureButton.tsx';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { Chip } from '../../design-system/Chip.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { ScreenList } from '../../design-system/ScreenList.tsx';
import { SearchField } from '../../design-system/SearchField.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { DraftBanner } from './DraftBanner.tsx';
import type { IdeaListItem } from './ideaList.ts';
import { IdeaRow } from './IdeaRow.tsx';
import { StatusFilter } from './StatusFilter.tsx';
import { useIdeaList } from './useIdeaList.ts';

const CAPTURE_BUTTON_SIZE = 64;

function RowSeparator(): ReactNode {
  return <Separator inset={SCREEN_MARGIN} />;
}

export function IdeaLibrary({ brandId }: { brandId: string }): ReactNode {
  const { colors } = useTheme();
  const now = useCurrentTime();
  const list = useIdeaList();
  const { criteria, selectedSeries, updateCriteria } = list;
  const listRef = useRef<FlashListRef<IdeaListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [criteria]);

  const headerActions = (
    <Row>
      {list.hasSeries && <IconButton icon={Layers} accessibilityLabel="Filter by series" onPress={list.chooseSeries} />}
      <IconButton icon={ArrowDownUp} accessibilityLabel="Sort ideas" onPress={list.chooseSortOrder} />
    </Row>
  );

  return (
    <Screen isScrollable={false} header={<LargeTitleHeader title="Ideas" trailing={headerActions} />}>
      <View style={styles.search}>
        <ReadOnlyBrandBanner brandId={brandId} />
        <DraftBanner />
        <SearchField label="Search ideas" value={criteria.query} onChangeText={(query) => updateCriteria({ query })} />
      </View>
      <StatusFilter
        items={list.matchingItems}
        selectedStatus={criteria.status}
        onSelect={(status) => updateCriteria({ status })}
        leading={
          selectedSeries && (
            <Chip
              isSelected
              icon={X}
              label={selectedSeries.name}
              accessibilityLabel={`Remove the ${selectedSeries.name} filter`}
              onPress={() => updateCriteria({ seriesId: null })}
            />
          )
        }
      />
      <ScreenList
        ref={listRef}
        data={list.visibleItems}
        keyExtractor={({ idea }) => idea.id}
        renderItem={({ item }) => <IdeaRow {...item} now={now} />}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No ideas match" message="Try another word, or see them all.">
            <Button label="Show all ideas" variant="inverse" size="small" onPress={list.clearFilters} />
          </EmptyState>
        }
        ListEmptyComponentStyle={styles.emptyList}

        contentContainerStyle={styles.listContent}
      />
      <View style={[styles.captureButton, { backgroundColor: colors.background }]}>
        <CaptureButton size={CAPTURE_BUTTON_SIZE} panelAlignment="flex-end" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2 },
  emptyList: { paddingTop: spacing.xxxl },
  listContent: { paddingBottom: CAPTURE_BUTTON_SIZE + 2 * spacing.lg },
  captureButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.lg,
    borderRadius: radii.full,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
});
