import { useRef, useState, type ReactNode } from 'react';
import type { PreviewHandle } from '../PreviewHandle.ts';
import { DeviceControls } from './DeviceControls.tsx';
import { MediaControls } from './MediaControls.tsx';
import { PlatformControls } from './PlatformControls.tsx';
import { ScenarioControls } from './ScenarioControls.tsx';

/** The phone, with the controls beside it. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runCommand(command: (preview: PreviewHandle) => unknown): Promise<void> {
    const preview = frameRef.current?.contentWindow?.preview;
    setErrorMessage(preview ? null : 'The app is still loading.');
    try {
      if (preview) await command(preview);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }
  const controlProps = { runCommand: (command: (preview: PreviewHandle) => unknown) => void runCommand(command) };

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        title="iPhone"
        src={`/?device&${location.search.slice(1)}`}
        onLoad={() => {
          setLoadCount(loadCount + 1);
        }}
      />
      {/* A restarted app has its default settings, so the controls reset with it. */}
      <aside key={loadCount}>
        <h1>Creator Content Pipeline</h1>
        <p>The iPhone app against the real server. The device, Apple, the platforms and the model are fakes.</p>
        <ScenarioControls {...controlProps} />
        <DeviceControls {...controlProps} />
        <PlatformControls {...controlProps} />
        <MediaControls kind="memo" legend="What the microphone records" {...controlProps} />
        <MediaControls kind="take" legend="What the camera records" {...controlProps} />
        {errorMessage !== null && <p role="alert">{errorMessage}</p>}
      </aside>
    </main>
  );
}
