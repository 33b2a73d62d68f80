import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RelinkBanners } from '../../../components/RelinkBanners.tsx';
import { EmptyState } from '../../../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { ScrollFade } from '../../../design-system/ScrollFade.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { syncServerState } from '../../../operations/syncServerState.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { ConnectionBanner } from './ConnectionBanner.tsx';
import { FailedPostCard } from './FailedPostCard.tsx';
import { GenerationRow } from './GenerationRow.tsx';
import { PostRow } from './PostRow.tsx';
import { RefusedChangeCard } from './RefusedChangeCard.tsx';
import { ReviewRequestRow } from './ReviewRequestRow.tsx';
import { useOutboxSections, type OutboxItem, type OutboxSection } from './useOutboxSections.ts';

function OutboxEntry({ item, isFirst, now }: { item: OutboxItem; isFirst: boolean; now: Date }): ReactNode {
  switch (item.kind) {
    case 'refusedChange':
      return <RefusedChangeCard request={item.request} />;
    case 'failedPost':
      return <FailedPostCard post={item.post} variant={isFirst ? 'primary' : 'inverse'} />;
    case 'generation':
      return <GenerationRow request={item.request} hasSeparator={!isFirst} />;
    case 'reviewRequest':
      return <ReviewRequestRow request={item.request} hasSeparator={!isFirst} />;
    case 'post':
      return <PostRow post={item.post} now={now} hasSeparator={!isFirst} />;
  }
}

function renderSectionTitle({ section: { title } }: { section: OutboxSection }): ReactElement | null {
  if (title === undefined) return null;
  return (
    <Text role="heading" variant="calloutStrong" color="textSecondary" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

function renderSectionFootnote({ section: { footnote } }: { section: OutboxSection }): ReactElement | null {
  if (footnote === undefined) return null;
  return (
    <Text variant="footnote" color="textTertiary">
      {footnote}
    </Text>
  );
}

export function OutboxScreen(): ReactNode {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const sections = useOutboxSections(now);
  const isEmpty = sections.every(({ key }) => key === 'recent');

  useEffect(() => {
    void syncServerState(runtime);
  }, [runtime]);

  const listHeader = (
    <View style={styles.header}>
      <Title>Going out</Title>
      {!isEmpty && <ConnectionBanner />}
      <RelinkBanners />
      {isEmpty && (
        <EmptyState
          icon={Send}
          title="Nothing waiting"
          message={'Posts you schedule show up here\nuntil they’re out.'}
        />
      )}
    </View>
  );

  return (
    <Screen header={<NavigationBar />} isScrollable={false} contentStyle={styles.body}>
      <ScrollFade>
        {(scrollHandlers) => (
          <SectionList<OutboxItem, OutboxSection>
            {...scrollHandlers}
            sections={sections}
            alwaysBounceVertical={false}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            ListHeaderComponent={listHeader}
            ListHeaderComponentStyle={isEmpty && styles.emptyHeader}
            renderSectionHeader={renderSectionTitle}
            renderSectionFooter={renderSectionFootnote}
            renderItem={({ item, index }) => <OutboxEntry item={item} isFirst={index === 0} now={now} />}
          />
        )}
      </ScrollFade>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  header: { flexGrow: 1, gap: spacing.md },
  emptyHeader: { flexGrow: 1 },
  sectionTitle: { marginTop: spacing.xxl },
});
