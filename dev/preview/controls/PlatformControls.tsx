import { useEffect, type ReactNode } from 'react';
import type { PlatformFaultInput } from '../../fakes/outside-services/platforms/platformFaults.ts';
import { OUTSIDE_SERVICES_URL } from '../serverUrls.ts';
import type { ControlProps } from './ControlProps.ts';

const STATUS_REJECTION: PlatformFaultInput = {
  kind: 'rejection',
  step: 'status',
  message: 'The video’s status isn’t available.',
};

const FAULTS_BY_BEHAVIOR: Record<string, PlatformFaultInput[]> = {
  'Publish normally': [],
  'Reject the post': [{ kind: 'rejection', requestCount: null }],
  'Revoke the account link': [{ kind: 'revokedAccess', step: 'start', requestCount: null }],
  'Leave the next post unconfirmed': [
    { kind: 'lostResponse', requestCount: null },
    { ...STATUS_REJECTION, platform: 'tiktok' },
    { ...STATUS_REJECTION, platform: 'youtube' },
    // These two also check the video's status once before they publish.
    { ...STATUS_REJECTION, platform: 'instagram', skippedRequestCount: 1 },
    { ...STATUS_REJECTION, platform: 'x', skippedRequestCount: 1 },
  ],
  'Process for 30 seconds': [{ kind: 'slowProcessing', processingMs: 30_000, requestCount: null }],
  'Lose the response': [{ kind: 'lostResponse', requestCount: null }],
  'Publish, but report an error': [{ kind: 'errorAfterEffect', requestCount: null }],
  'Be down': [{ kind: 'serverError', step: 'start', requestCount: null }],
};

async function setPlatformFaults(faults: PlatformFaultInput[]): Promise<void> {
  const response = await fetch(`${OUTSIDE_SERVICES_URL}/platforms/faults`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(faults),
  });
  if (!response.ok) throw new Error(`The fake platforms responded with status ${response.status}`);
}

export function PlatformControls({ runCommand }: ControlProps): ReactNode {
  // The fakes outlive the page, so their faults are reset with this control.
  useEffect(() => {
    setPlatformFaults([]).catch(console.error);
  }, []);

  return (
    <fieldset>
      <legend>Platforms</legend>
      {Object.entries(FAULTS_BY_BEHAVIOR).map(([label, faults]) => (
        <label key={label}>
          <input
            type="radio"
            name="platformBehavior"
            defaultChecked={faults.length === 0}
            onChange={() => runCommand(() => setPlatformFaults(faults))}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
