import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Button } from '../../design-system/Button.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import { useServices } from '../../device/useServices.ts';

const PROBLEMS = {
  cameraDenied: {
    icon: CameraOff,
    title: 'The camera is off',
    message: 'Allow it in Settings to film with your script on screen, or import a video.',
  },
  microphoneDenied: {
    icon: MicOff,
    title: 'The microphone is off',
    message: 'Allow it in Settings so that your takes have sound, or import a video.',
  },
  cameraFailed: {
    icon: CameraOff,
    title: 'The camera didn’t start',
    message: 'A call or another app may be using it. Close that, then try again.',
  },
};

type CameraProblemProps = { problem: keyof typeof PROBLEMS; isImporting: boolean; onImport: Action; onRetry: Action };

/** Replaces the camera when it cannot film. Importing still works. */
export function CameraProblem({ problem, isImporting, onImport, onRetry }: CameraProblemProps): ReactNode {
  const { permissions } = useServices();
  const footer = (
    <>
      {problem === 'cameraFailed' ? (
        <Button label="Try again" onPress={onRetry} />
      ) : (
        <Button label="Open Settings" onPress={permissions.openSettings} />
      )}
      <Button label="Import from Photos" variant="secondary" isLoading={isImporting} onPress={onImport} />
    </>
  );
  return (
    <Screen header={<NavigationBar isModal />} footer={footer}>
      <EmptyState {...PROBLEMS[problem]} />
    </Screen>
  );
}
