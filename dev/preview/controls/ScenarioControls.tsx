import type { ReactNode } from 'react';
import { syncServerState } from '../../../apps/mobile/src/operations/syncServerState.ts';
import { buildSampleLibrary } from '../../fakes/records/buildSampleLibrary.ts';
import type { PreviewHandle } from '../PreviewHandle.ts';
import { OUTSIDE_SERVICES_URL } from '../serverUrls.ts';
import type { ControlProps } from './ControlProps.ts';

async function refundPlan({ runtime }: PreviewHandle): Promise<void> {
  const userId = runtime.store.getState().account?.userId;
  if (!userId) throw new Error('Nobody is signed in.');
  await fetch(`${OUTSIDE_SERVICES_URL}/app-store/refunds`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ userId }),
  });
  await syncServerState(runtime);
}

const COMMANDS: Record<string, (preview: PreviewHandle) => Promise<void>> = {
  'New install': (preview) => preview.resetDevice(),
  'Sample library': (preview) => preview.resetDevice(buildSampleLibrary(new Date())),
  'Buy Pro': (preview) => preview.signIn('pro'),
  'Buy Studio': (preview) => preview.signIn('studio'),
  'Refund the plan': refundPlan,
};

export function ScenarioControls({ runCommand }: ControlProps): ReactNode {
  return (
    <fieldset>
      <legend>Scenario</legend>
      {Object.entries(COMMANDS).map(([label, command]) => (
        <button
          key={label}
          onClick={() => {
            runCommand(command);
          }}
        >
          {label}
        </button>
      ))}
    </fieldset>
  );
}
