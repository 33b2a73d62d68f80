import { useEffect } from 'react';
import { usePermission } from '../../device/system/usePermission.ts';
import { useServices } from '../../device/useServices.ts';

type CameraAccess = 'pending' | 'granted' | 'cameraDenied' | 'microphoneDenied';

/** Asks for the camera, and then for the microphone. */
export function useCameraAccess(): CameraAccess {
  const { errorReporter } = useServices();
  const { status: cameraStatus, requestPermission: requestCamera } = usePermission('camera');
  const { status: microphoneStatus, requestPermission: requestMicrophone } = usePermission('microphone');
  const shouldRequestCamera = cameraStatus === 'undetermined';
  const shouldRequestMicrophone = cameraStatus === 'granted' && microphoneStatus === 'undetermined';

  useEffect(() => {
    if (shouldRequestCamera) requestCamera().catch(errorReporter.reportError);
    if (shouldRequestMicrophone) requestMicrophone().catch(errorReporter.reportError);
  }, [shouldRequestCamera, shouldRequestMicrophone, requestCamera, requestMicrophone, errorReporter]);

  if (cameraStatus === 'denied') return 'cameraDenied';
  if (microphoneStatus === 'denied') return 'microphoneDenied';
  return cameraStatus === 'granted' && microphoneStatus === 'granted' ? 'granted' : 'pending';
}
