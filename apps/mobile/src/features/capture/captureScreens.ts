import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { fullScreenModalOptions } from '../../design-system/screenOptions.ts';
import { CaptureScreen } from './CaptureScreen.tsx';

// A full-screen modal ignores `StatusBar`, and Capture is dark in both themes.
const captureOptions: NativeStackNavigationOptions = { ...fullScreenModalOptions, statusBarStyle: 'light' };

export const captureScreens = { Capture: { screen: CaptureScreen, options: captureOptions } };
