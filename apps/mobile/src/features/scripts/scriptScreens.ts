import { getBottomSheetOptions, pageSheetOptions } from '../../design-system/screenOptions.ts';
import { GenerationLimitScreen } from './GenerationLimitScreen.tsx';
import { RewriteScriptScreen } from './RewriteScriptScreen.tsx';
import { ScriptEditorScreen } from './ScriptEditorScreen.tsx';
import { ScriptHistoryScreen } from './ScriptHistoryScreen.tsx';
import { ScriptSetupScreen } from './ScriptSetupScreen.tsx';
import { VoiceScreen } from './voice/VoiceScreen.tsx';
import { WriteScriptScreen } from './WriteScriptScreen.tsx';

export const scriptScreens = {
  ScriptSetup: { screen: ScriptSetupScreen, options: pageSheetOptions },
  WriteScript: { screen: WriteScriptScreen, options: pageSheetOptions },
  ScriptEditor: ScriptEditorScreen,
  RewriteScript: { screen: RewriteScriptScreen, options: getBottomSheetOptions },
  ScriptHistory: { screen: ScriptHistoryScreen, options: pageSheetOptions },
  GenerationLimit: { screen: GenerationLimitScreen, options: getBottomSheetOptions },
  Voice: VoiceScreen,
};
