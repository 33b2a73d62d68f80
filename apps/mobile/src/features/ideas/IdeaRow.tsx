import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IdeaThumbnail } from '../../components/IdeaThumbnail.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useIsLargeText } from '../../design-system/useIsLargeText.ts';
import { IDEA_STATUS_LABELS } from '../../domain/ideaStatus.ts';
import { formatIdeaDate } from './formatIdeaDate.ts';
import type { IdeaListItem } from './ideaList.ts';
import { PipelineProgress } from './PipelineProgress.tsx';
import { useIdeaMenu } from './useIdeaMenu.ts';

/** A long press opens the idea's menu. */
export const IdeaRow = memo(function IdeaRow({ idea, status, now }: IdeaListItem & { now: Date }): ReactNode {
  const navigation = useNavigation();
  const showMenu = useIdeaMenu(idea);
  const isLargeText = useIsLargeText();
  const dateText = formatIdeaDate(idea.createdAt, now);
  return (
    <PressableScale
      aria-label={`${idea.title}, ${IDEA_STATUS_LABELS[status]}, ${dateText}`}
      accessibilityActions={[{ name: 'showMenu', label: 'More actions' }]}
      onAccessibilityAction={showMenu}
      onLongPress={showMenu}
      onPress={() => navigation.navigate('IdeaDetail', { ideaId: idea.id })}
      style={styles.row}
    >
      <IdeaThumbnail idea={idea} width={52} height={66} />
      <View style={styles.labels}>
        <Text variant="headline" numberOfLines={isLargeText ? 4 : 2}>
          {idea.title}
        </Text>
        <PipelineProgress status={status} dateText={dateText} />
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 11,
  },
  labels: { flex: 1, gap: 6 },
});
