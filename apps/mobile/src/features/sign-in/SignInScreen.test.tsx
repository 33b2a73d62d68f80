import { createSessionRoute, createSignInChallengeRoute } from '@creator/contracts/authApi';
import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { requireSession } from '../../operations/account/requireSession.ts';

const CHALLENGE = { nonce: 'nonce', aiProviderName: 'Example AI' };

async function openSignIn({ isServerReachable = true } = {}) {
  const context = createTestRuntime();
  if (isServerReachable) context.api.stubResponse(createSignInChallengeRoute, CHALLENGE);
  context.api.stubResponse(createSessionRoute, { sessionToken: 'session', userId: crypto.randomUUID() });
  await renderApp(context.runtime);
  return { ...context, sessionPromise: requireSession(context.runtime, 'videoHooks') };
}

it('names the AI provider that the server uses', async () => {
  await openSignIn();
  expect(await screen.findByText(/we send Example AI your distilled idea/)).toBeOnTheScreen();
});

it('continues the blocked action after signing in', async () => {
  const { sessionPromise } = await openSignIn();
  await pressButton('Sign in with Apple');
  expect(await sessionPromise).toBe(true);
});

it('abandons the blocked action when the sheet is closed', async () => {
  const { sessionPromise } = await openSignIn();
  await pressButton('Close');
  expect(await sessionPromise).toBe(false);
});

it('offers sign-in after a retry reaches the server', async () => {
  const { api } = await openSignIn({ isServerReachable: false });
  await screen.findByText('Can’t reach the server');
  api.stubResponse(createSignInChallengeRoute, CHALLENGE);
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
});

it('shows an error when the server refuses the credential', async () => {
  const { api } = await openSignIn();
  api.stubError(createSessionRoute, 'unauthorized');
  await pressButton('Sign in with Apple');
  expect(await screen.findByText('Couldn’t sign you in')).toBeOnTheScreen();
});
