import { findPlaceholder } from '@creator/contracts/placeholders';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceholderText } from '../../../components/PlaceholderText.tsx';
import { usePlaceholderSelection } from '../../../components/usePlaceholderSelection.ts';
import { MIN_TOUCH_SIZE } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { BeatField, type BeatFieldProps } from './BeatField.tsx';

type SpokenTextFieldProps = BeatFieldProps & { value: string; onFocus: () => void };

/** A text field that highlights its placeholders while it is not focused. Tapping it then selects the first one. */
export function SpokenTextField(fieldProps: SpokenTextFieldProps): ReactNode {
  const { value, variant, accessibilityLabel, editable = true, onFocus } = fieldProps;
  const [mode, setMode] = useState<'idle' | 'editing' | 'fillingPlaceholder'>('idle');
  const placeholder = findPlaceholder(value);
  const resetMode = (): void => setMode('idle');

  if (!editable && placeholder !== null) return <PlaceholderText variant={variant}>{value}</PlaceholderText>;
  if (mode === 'fillingPlaceholder') return <PlaceholderField {...fieldProps} onBlur={resetMode} />;
  if (mode === 'idle' && placeholder !== null) {
    return (
      <PressableScale
        aria-label={`${accessibilityLabel}: ${value}`}
        accessibilityHint={`Fill in ${placeholder}`}
        onPress={() => setMode('fillingPlaceholder')}
        style={styles.placeholderButton}
      >
        <PlaceholderText variant={variant}>{value}</PlaceholderText>
      </PressableScale>
    );
  }
  return (
    <BeatField
      {...fieldProps}
      onFocus={() => {
        setMode('editing');
        onFocus();
      }}
      onBlur={resetMode}
    />
  );
}

function PlaceholderField(fieldProps: SpokenTextFieldProps): ReactNode {
  const selectionProps = usePlaceholderSelection(fieldProps.value);
  return <BeatField {...fieldProps} {...selectionProps} autoFocus />;
}

const styles = StyleSheet.create({ placeholderButton: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE } });
