import type { ViewProps } from 'react-native';

/** The props of a view whose value VoiceOver changes with a swipe up or down. */
export function getAdjustableProps(onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
