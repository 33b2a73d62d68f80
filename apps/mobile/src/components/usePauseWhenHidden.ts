import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../device/useServices.ts';

/** Calls `pause`, whose identity must be stable, when the screen loses focus or the app leaves the foreground. */
export function usePauseWhenHidden(pause: () => void): void {
  const { appState } = useServices();
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appState.subscribeToForeground(pause);
      return () => {
        unsubscribe();
        pause();
      };
    }, [appState, pause]),
  );
}
