import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

/** An activity indicator that can be passed as an `IconComponent`. */
export function SpinnerIcon({ color }: { color: string }): ReactNode {
  return <ActivityIndicator color={color} />;
}
