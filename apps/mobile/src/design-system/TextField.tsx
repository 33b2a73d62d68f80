import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { ColorName } from './colors.ts';
import { ErrorText } from './ErrorText.tsx';
import { radii, spacing } from './layout.ts';
import { useTheme } from './theme.tsx';
import { getMaxFontScale, typography, type TextVariant } from './typography.ts';
import { useActionRunner } from './useActionRunner.ts';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextFieldHandle>;
  accessibilityLabel: string;
  variant?: TextVariant;
  color?: ColorName;
  /** Draws the field on a rounded surface. Without it, the text is edited in place. */
  isFilled?: boolean;
  /** Shown below the field. */
  errorMessage?: string | null;
};

export function TextField({
  accessibilityLabel,
  variant = 'body',
  color = 'textPrimary',
  isFilled = false,
  errorMessage,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const runAction = useActionRunner();
  const { lineHeight, ...fontStyle } = typography[variant];

  return (
    <>
      <TextInput
        aria-label={accessibilityLabel}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        onChangeText={(text) => {
          runAction(() => onChangeText?.(text));
        }}
        style={[
          styles.input,
          fontStyle,
          // A line height shifts the text of a single-line field downward on iOS.
          inputProps.multiline && { lineHeight },
          { color: colors[color] },
          isFilled && [styles.filled, { backgroundColor: colors.surface }],
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : null}
    </>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0, textAlignVertical: 'top' },
  filled: { minHeight: 52, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: 14, borderRadius: radii.card },
});
