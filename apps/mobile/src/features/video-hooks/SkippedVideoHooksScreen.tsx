import type { StaticScreenProps } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceholderText } from '../../components/PlaceholderText.tsx';
import { VideoHookTile } from '../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { Row } from '../../design-system/Row.tsx';
import { ScreenList } from '../../design-system/ScreenList.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useAppState } from '../../store/useAppState.ts';
import { useVideoHookEdits } from './useVideoHookEdits.ts';

export function SkippedVideoHooksScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const { ideaId } = route.params;
  const { saveState } = useVideoHookEdits(ideaId);
  const videoHooks = useAppState((state) => state.ideas.get(ideaId)?.videoHooks);
  if (!videoHooks) return null;
  const skippedVideoHooks = videoHooks.filter(({ state }) => state === 'skipped').reverse();

  return (
    <PageSheet title="Skipped hooks" subtitle="Keeping one after all is free." isScrollable={false}>
      {skippedVideoHooks.length === 0 ? (
        <EmptyState icon={Heart} title="Nothing skipped" message="Close this to script a hook you kept." />
      ) : (
        <ScreenList
          data={skippedVideoHooks}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Separator}
          contentContainerStyle={commonStyles.screenMargins}
          renderItem={({ item: { id, type, text } }) => (
            <Row gap={spacing.md} style={styles.row}>
              <VideoHookTile type={type} width={52} height={66} />
              <View accessible style={styles.labels}>
                <PlaceholderText variant="headline">{text}</PlaceholderText>
                <Text variant="footnote" color="textSecondary">
                  {VIDEO_HOOK_TYPE_STYLES[type].label}
                </Text>
              </View>
              <IconButton icon={Heart} accessibilityLabel={`Keep “${text}”`} onPress={() => saveState(id, 'kept')} />
            </Row>
          )}
        />
      )}
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  labels: { flex: 1, gap: 2 },
});
