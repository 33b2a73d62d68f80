import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import type { IconComponent } from './Icon.tsx';
import { ListRow } from './ListRow.tsx';
import { useTheme } from './theme.tsx';
import { useActionRunner } from './useActionRunner.ts';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => unknown;
};

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const runAction = useActionRunner();
  const control = (
    <Switch
      // The native switch ignores `aria-label`.
      accessibilityLabel={rowProps.title}
      value={isOn}
      disabled={isDisabled}
      trackColor={{ true: colors.accent, false: colors.separator }}
      onValueChange={(newValue) => {
        runAction(() => onChange(newValue));
      }}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
