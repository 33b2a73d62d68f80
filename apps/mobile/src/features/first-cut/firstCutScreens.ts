import { edgeSwipeBackOptions } from '../../design-system/screenOptions.ts';
import { CutCaptionsScreen } from './CutCaptionsScreen.tsx';
import { CutExportScreen } from './CutExportScreen.tsx';
import { CutWordsScreen } from './CutWordsScreen.tsx';
import { DarkLayout } from './DarkLayout.tsx';
import { FirstCutProcessingScreen } from './FirstCutProcessingScreen.tsx';
import { FirstCutScreen } from './FirstCutScreen.tsx';

const screenConfig = { layout: DarkLayout, options: edgeSwipeBackOptions };

// Leaving cancels the task, so only a button does that.
const taskScreenConfig = { layout: DarkLayout, options: { gestureEnabled: false } };

export const firstCutScreens = {
  FirstCutProcessing: { ...taskScreenConfig, screen: FirstCutProcessingScreen },
  FirstCut: { ...screenConfig, screen: FirstCutScreen },
  CutWords: { ...screenConfig, screen: CutWordsScreen },
  CutCaptions: { ...screenConfig, screen: CutCaptionsScreen },
  CutExport: { ...taskScreenConfig, screen: CutExportScreen },
};
