import { createSessionRoute, createSignInChallengeRoute, deleteSessionRoute } from '@creator/contracts/authApi';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { deleteSession } from './authRepository.ts';
import { issueNonce, signInWithApple, type AuthDependencies } from './authService.ts';

export function registerAuthRoutes(registerRoute: RegisterRoute, dependencies: AuthDependencies): void {
  registerRoute(createSignInChallengeRoute, async () => ({
    nonce: await issueNonce(dependencies),
    aiProviderName: dependencies.aiProviderName,
  }));

  registerRoute(createSessionRoute, ({ body }) => signInWithApple(dependencies, body));

  registerRoute(deleteSessionRoute, async ({ sessionId }) => {
    await deleteSession(dependencies.database, sessionId);
    return {};
  });
}
