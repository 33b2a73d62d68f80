import type { ReactNode } from 'react';
import { PressableScale, type PressableScaleProps } from '../../design-system/PressableScale.tsx';
import { useTheme } from '../../design-system/theme.tsx';

type RadioOptionProps = Omit<PressableScaleProps, 'role' | 'haptic'> & { isSelected: boolean };

/** One option of a picker. It inverts while selected. */
export function RadioOption({ isSelected, style, ...pressableProps }: RadioOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      style={[style, { backgroundColor: isSelected ? colors.textPrimary : colors.surface }]}
      {...pressableProps}
    />
  );
}
