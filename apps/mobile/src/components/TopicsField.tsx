import type { Niche } from '@creator/contracts/niches';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../design-system/Chip.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { TextField } from '../design-system/TextField.tsx';
import { useIsCompactHeight } from '../design-system/useIsCompactHeight.ts';
import { formatCount } from '../domain/formatCount.ts';
import { NICHE_LIBRARY } from '../domain/niches/nicheLibrary.ts';
import { appendTopic, includesTopic, MAX_TOPICS_LENGTH } from '../domain/topics.ts';

/** Longer text is set smaller, so that it and the suggestions stay in view. */
const MAX_LARGE_TEXT_LENGTH = 90;

type TopicsFieldProps = { niche: Niche; topics: string; onChange: (topics: string) => void };

/** Free text, with the niche's suggestions that it does not contain yet. */
export function TopicsField({ niche, topics, onChange }: TopicsFieldProps): ReactNode {
  const isCompact = useIsCompactHeight();
  const { label, topicSuggestions } = NICHE_LIBRARY[niche];
  const suggestions = topicSuggestions.filter((topic) => !includesTopic(topics, topic));
  const excessLength = topics.length - MAX_TOPICS_LENGTH;
  return (
    <View style={styles.container}>
      <TextField
        accessibilityLabel="Your topics"
        variant={topics.length > MAX_LARGE_TEXT_LENGTH ? 'title2' : 'title1'}
        isFilled
        multiline
        scrollEnabled={false}
        placeholder="A few topics, with commas between"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={topics}
        onChangeText={onChange}
        errorMessage={
          excessLength > 0 ? `That’s ${formatCount(excessLength, 'character')} too long. Keep your favorites.` : null
        }
        style={[styles.field, { minHeight: isCompact ? 144 : 208 }]}
      />
      {suggestions.length > 0 && (
        <>
          <Text role="heading" variant="headline" style={styles.heading}>
            Ideas for {label}
          </Text>
          <Row style={styles.chips}>
            {suggestions.map((topic) => (
              <Chip
                key={topic}
                label={topic}
                icon={Plus}
                accessibilityLabel={`Add ${topic}`}
                onPress={() => onChange(appendTopic(topics, topic))}
              />
            ))}
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  field: {
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
    borderRadius: radii.sheet,
  },
  heading: { marginTop: spacing.md },
  chips: { flexWrap: 'wrap' },
});
