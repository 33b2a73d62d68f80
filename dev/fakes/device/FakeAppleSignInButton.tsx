import type { ReactNode } from 'react';
import { Button } from '../../../apps/mobile/src/design-system/Button.tsx';
import type { AppleSignInButtonProps } from '../../../apps/mobile/src/device/account/AccountServices.ts';

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps): ReactNode {
  return <Button label="Sign in with Apple" variant="inverse" onPress={onPress} />;
}
