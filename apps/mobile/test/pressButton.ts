import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is on the screen and enabled, and presses it. */
export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
