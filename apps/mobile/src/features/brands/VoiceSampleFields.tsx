import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { TextField } from '../../design-system/TextField.tsx';
import { findVoiceSampleProblem, MAX_VOICE_SAMPLE_COUNT } from '../../domain/brandDetails.ts';

type VoiceSampleFieldsProps = { voiceSamples: string[]; onChange: (voiceSamples: string[]) => void };

export function VoiceSampleFields({ voiceSamples, onChange }: VoiceSampleFieldsProps): ReactNode {
  return (
    <>
      {voiceSamples.map((voiceSample, sampleIndex) => (
        <View key={sampleIndex} style={styles.sample}>
          <TextField
            accessibilityLabel={`Voice sample ${sampleIndex + 1}`}
            placeholder="Paste a caption or script that sounds like this brand"
            isFilled
            multiline
            value={voiceSample}
            errorMessage={findVoiceSampleProblem(voiceSample)}
            onChangeText={(text) =>
              onChange(voiceSamples.map((sample, index) => (index === sampleIndex ? text : sample)))
            }
            style={styles.field}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              accessibilityLabel={`Remove voice sample ${sampleIndex + 1}`}
              variant="raised"
              size={28}
              onPress={() => onChange(voiceSamples.filter((_, index) => index !== sampleIndex))}
            />
          </View>
        </View>
      ))}
      {voiceSamples.length < MAX_VOICE_SAMPLE_COUNT && (
        <Button
          label="Add a sample"
          icon={Plus}
          variant="secondary"
          size="small"
          onPress={() => onChange([...voiceSamples, ''])}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sample: { gap: spacing.sm },
  field: { minHeight: 104, maxHeight: 220, paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: spacing.md },
  addButton: { alignSelf: 'flex-start' },
});
