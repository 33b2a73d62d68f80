import type { ReactNode } from 'react';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { Screen } from '../../design-system/Screen.tsx';

export function SettingsScreen(): ReactNode {
  return <Screen header={<LargeTitleHeader title="Settings" />}>{null}</Screen>;
}
