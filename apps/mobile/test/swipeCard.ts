import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags the deck's front card and releases it. `movement` has `translationX` and `velocityX`. */
export async function swipeCard(movement) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  fireGestureHandler(
    getByGestureTestId('video-hook-swipe'),
    states.map((state) => ({ state, ...movement })),
  );
  // The gesture reports its decision to the JavaScript thread asynchronously.
  await new Promise((resolve) => setTimeout(resolve));
}
