import type { ReactNode } from 'react';
import type { PermissionKind } from '../../../apps/mobile/src/device/system/SystemServices.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import type { ControlProps } from './ControlProps.ts';

type ApplyToggle = (device: FakeDevice, isChecked: boolean) => void;

function createPermissionToggle(kind: PermissionKind): ApplyToggle {
  return ({ system }, isDenied) => {
    system.permissionStatuses[kind] = isDenied ? 'denied' : 'granted';
    // On a phone the change happens in Settings, and the app then returns to the foreground.
    system.isInForeground.setValue(true);
  };
}

const TOGGLES: Record<string, ApplyToggle> = {
  Offline: ({ system }, isOffline) => {
    system.isOnline.setValue(!isOffline);
  },
  'In the background': ({ system }, isInBackground) => {
    system.isInForeground.setValue(!isInBackground);
  },
  'No speech model': ({ audio }, isMissing) => {
    audio.speechModelStatus = isMissing ? 'downloadable' : 'installed';
  },
  'App Store down': ({ account }, isDown) => {
    account.isStoreAvailable = !isDown;
  },
  'Deny microphone': createPermissionToggle('microphone'),
  'Deny camera': createPermissionToggle('camera'),
  'Deny Photos': createPermissionToggle('photoLibrary'),
  'Deny notifications': createPermissionToggle('notifications'),
};

export function DeviceControls({ runCommand }: ControlProps): ReactNode {
  return (
    <fieldset>
      <legend>Device</legend>
      {Object.entries(TOGGLES).map(([label, applyToggle]) => (
        <label key={label}>
          <input
            type="checkbox"
            onChange={({ target }) => {
              runCommand(({ device }) => {
                applyToggle(device, target.checked);
              });
            }}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
