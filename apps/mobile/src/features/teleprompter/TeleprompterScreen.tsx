import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { ThemeProvider } from '../../design-system/theme.tsx';
import { useServices } from '../../device/useServices.ts';
import { CameraProblem } from './CameraProblem.tsx';
import { TeleprompterCamera } from './TeleprompterCamera.tsx';
import { useCameraAccess } from './useCameraAccess.ts';
import { useScriptTakes, type ScriptParams, type ScriptTakes } from './useScriptTakes.ts';
import { useTakeImport } from './useTakeImport.ts';

function Teleprompter({ idea, script, takes }: ScriptTakes): ReactNode {
  const { errorReporter } = useServices();
  const navigation = useNavigation();
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { isImporting, importTake } = useTakeImport(idea.id, script);

  /** Returns to the take list, or replaces this screen with it. Either way the camera is released. */
  function openTakes(): void {
    navigation.dispatch(StackActions.popTo('Takes', { ideaId: idea.id, scriptId: script.id }));
  }

  async function importAndOpenTakes(): Promise<void> {
    if (await importTake()) openTakes();
  }

  if (cameraAccess === 'pending') return <Screen header={<NavigationBar isModal />}>{null}</Screen>;
  if (cameraAccess !== 'granted' || hasCameraFailed) {
    return (
      <CameraProblem
        problem={cameraAccess === 'granted' ? 'cameraFailed' : cameraAccess}
        isImporting={isImporting}
        onImport={importAndOpenTakes}
        onRetry={() => setHasCameraFailed(false)}
      />
    );
  }
  return (
    <TeleprompterCamera
      ideaId={idea.id}
      script={script}
      takes={takes}
      isImporting={isImporting}
      onImport={importAndOpenTakes}
      onOpenTakes={openTakes}
      onCameraError={(error) => {
        errorReporter.reportError(error);
        setHasCameraFailed(true);
      }}
    />
  );
}

export function TeleprompterScreen({ route }: StaticScreenProps<ScriptParams>): ReactNode {
  const scriptTakes = useScriptTakes(route.params);
  return <ThemeProvider colorScheme="dark">{scriptTakes && <Teleprompter {...scriptTakes} />}</ThemeProvider>;
}
