import { createSignInChallengeRoute } from '@creator/contracts/authApi';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { signIn } from '../../operations/account/signIn.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

export type SignInStatus = 'loading' | 'ready' | 'signingIn' | 'unreachable' | 'failed';

type SignInController = {
  status: SignInStatus;
  /** Null until the server has named it. Sign-in is the user's consent, so it is unavailable until then. */
  aiProviderName: string | null;
  /** Signs in, or loads the provider's name again when that failed. */
  continueSignIn: () => Promise<void>;
};

export function useSignIn(): SignInController {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [status, setStatus] = useState<SignInStatus>('loading');
  const [aiProviderName, setAiProviderName] = useState<string | null>(null);
  const { api, services } = runtime;

  const showFailure = useCallback(
    (error: unknown) => {
      services.errorReporter.reportError(error);
      setStatus('failed');
    },
    [services],
  );

  const loadAiProviderName = useCallback(
    () =>
      api.sendRequest(createSignInChallengeRoute, {}).then((result) => {
        if (result.status === 'succeeded') setAiProviderName(result.data.aiProviderName);
        setStatus(result.status === 'succeeded' ? 'ready' : result.status);
      }, showFailure),
    [api, showFailure],
  );

  useEffect(() => {
    void loadAiProviderName();
  }, [loadAiProviderName]);

  async function signInAndClose(): Promise<void> {
    const outcome = await signIn(runtime);
    if (outcome !== 'signedIn') setStatus(outcome === 'cancelled' ? 'ready' : outcome);
    else if (navigation.isFocused()) navigation.goBack();
  }

  function continueSignIn(): Promise<void> {
    setStatus(aiProviderName === null ? 'loading' : 'signingIn');
    return aiProviderName === null ? loadAiProviderName() : signInAndClose().catch(showFailure);
  }

  return { status, aiProviderName, continueSignIn };
}
