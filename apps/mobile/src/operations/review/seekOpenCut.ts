import type { SourcePosition } from '@creator/video-editing';
import { CommonActions } from '@react-navigation/native';
import type { AppRuntime } from '../AppRuntime.ts';

export type SeekRequest = { position: SourcePosition; shouldPlay: boolean };

/** Moves the player of the First Cut screen behind the review sheet, through that screen's `seekRequest` param. */
export function seekOpenCut({ navigation }: AppRuntime, seekRequest: SeekRequest): void {
  const route = navigation.getRootState()?.routes.findLast(({ name }) => name === 'FirstCut');
  if (route) navigation.dispatch({ ...CommonActions.setParams({ seekRequest }), source: route.key });
}
