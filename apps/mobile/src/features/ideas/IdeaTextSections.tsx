import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Idea } from '../../domain/idea.ts';
import { listWords } from '../../domain/summary/patterns.ts';

const COLLAPSED_LINE_COUNT = 2;
/** A longer transcript is certain to overflow the collapsed lines. */
const MAX_UNCOLLAPSED_LENGTH = 130;

/** The distilled idea, and the transcript when its words differ. */
export function IdeaTextSections({ idea }: { idea: Idea }): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = idea.transcript.length > MAX_UNCOLLAPSED_LENGTH;
  const hasDistinctTranscript = listWords(idea.transcript).join(' ') !== listWords(idea.summary).join(' ');
  return (
    <>
      <View style={styles.section}>
        <Text role="heading" variant="title2">
          Distilled idea
        </Text>
        <PressableScale
          accessibilityHint="Edits the idea"
          onPress={() => navigation.navigate('EditIdea', { ideaId: idea.id })}
        >
          <Text>{idea.summary}</Text>
        </PressableScale>
      </View>
      {hasDistinctTranscript && (
        <View style={styles.section}>
          <View style={styles.header}>
            <Text role="heading" variant="title2">
              {idea.memo ? 'What you said' : 'What you wrote'}
            </Text>
            {isCollapsible && (
              <PressableScale
                aria-expanded={isExpanded}
                hitSlop={spacing.md}
                onPress={() => setIsExpanded(!isExpanded)}
              >
                <Text variant="calloutStrong" color="textSecondary">
                  {isExpanded ? 'Show less' : 'Show all'}
                </Text>
              </PressableScale>
            )}
          </View>
          <Text
            selectable
            color="textSecondary"
            numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          >
            {idea.transcript}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
