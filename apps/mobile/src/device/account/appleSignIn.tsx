import * as AppleAuthentication from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../hasErrorCode.ts';
import type { AppleCredential, AppleSignIn, AppleSignInButtonProps } from './AccountServices.ts';

function AppleSignInButton({ colorScheme, height, onPress }: AppleSignInButtonProps): ReactNode {
  const { WHITE, BLACK } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={height / 2}
      style={{ height }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode)
      throw new Error('The Apple credential lacks identityToken or authorizationCode');
    return { identityToken, authorizationCode };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

export const appleSignIn: AppleSignIn = { Button: AppleSignInButton, requestCredential };
