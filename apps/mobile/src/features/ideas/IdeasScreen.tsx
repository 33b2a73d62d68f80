import type { ReactNode } from 'react';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { Screen } from '../../design-system/Screen.tsx';

export function IdeasScreen(): ReactNode {
  return <Screen header={<LargeTitleHeader title="Ideas" />}>{null}</Screen>;
}
