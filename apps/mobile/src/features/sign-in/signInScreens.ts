import { getBottomSheetOptions } from '../../design-system/screenOptions.ts';
import { SignInScreen } from './SignInScreen.tsx';

export const signInScreens = { SignIn: { screen: SignInScreen, options: getBottomSheetOptions } };
