import { useState, type ReactNode } from 'react';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { useServices } from '../../device/useServices.ts';
import { CameraProblem } from './CameraProblem.tsx';
import type { FilmingSetup } from './FilmingSetup.ts';
import { TeleprompterCamera } from './TeleprompterCamera.tsx';
import { useCameraAccess } from './useCameraAccess.ts';
import { useTakeImport } from './useTakeImport.ts';

/** The camera with the script, or the reason why it cannot film. */
export function Teleprompter(setup: FilmingSetup): ReactNode {
  const { errorReporter } = useServices();
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { isImporting, importTake } = useTakeImport(setup.subject);

  async function importAndLeave(): Promise<void> {
    const take = await importTake();
    if (take) setup.onTakeSaved(take);
  }

  if (cameraAccess === 'pending') return <Screen header={<NavigationBar isModal />}>{null}</Screen>;
  if (cameraAccess !== 'granted' || hasCameraFailed) {
    return (
      <CameraProblem
        problem={cameraAccess === 'granted' ? 'cameraFailed' : cameraAccess}
        isImporting={isImporting}
        onImport={importAndLeave}
        onRetry={() => setHasCameraFailed(false)}
      />
    );
  }
  return (
    <TeleprompterCamera
      setup={setup}
      isImporting={isImporting}
      onImport={importAndLeave}
      onCameraError={(error) => {
        errorReporter.reportError(error);
        setHasCameraFailed(true);
      }}
    />
  );
}
