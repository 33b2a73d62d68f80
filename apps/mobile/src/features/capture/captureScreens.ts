import { fullScreenModalOptions } from '../../design-system/screenOptions.ts';
import { CaptureScreen } from './CaptureScreen.tsx';

export const captureScreens = { Capture: { screen: CaptureScreen, options: fullScreenModalOptions } };
