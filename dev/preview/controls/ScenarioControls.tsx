import type { ReactNode } from 'react';
import type { PreviewHandle } from '../PreviewHandle.ts';
import type { ControlProps } from './ControlProps.ts';

const COMMANDS: Record<string, (preview: PreviewHandle) => Promise<void>> = {
  'New install': (preview) => preview.resetDevice(),
  'Buy Pro': (preview) => preview.signIn('pro'),
  'Buy Studio': (preview) => preview.signIn('studio'),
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
