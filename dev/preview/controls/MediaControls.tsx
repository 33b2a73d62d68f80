import { useState, type ReactNode } from 'react';
import type { RecordingKind } from '../device/createMediaLibrary.ts';
import type { ControlProps } from './ControlProps.ts';

export function MediaControls({
  kind,
  legend,
  runCommand,
}: ControlProps & { kind: RecordingKind; legend: string }): ReactNode {
  const [mediaFileName, setMediaFileName] = useState<string | null>(null);

  function selectMediaFile(file: File | undefined): void {
    if (!file) return;
    runCommand(async ({ mediaLibrary }) => {
      await mediaLibrary.selectMediaFile(kind, file);
      setMediaFileName(file.name);
    });
  }

  function selectWordsFile(file: File | undefined): void {
    if (file) runCommand(({ mediaLibrary }) => mediaLibrary.selectWordsFile(kind, file));
  }

  return (
    <fieldset>
      <legend>{legend}</legend>
      <label>
        Media
        <input
          type="file"
          accept={kind === 'take' ? 'video/*' : 'audio/*'}
          onChange={({ target }) => {
            selectMediaFile(target.files?.[0]);
          }}
        />
      </label>
      {mediaFileName !== null && (
        <label key={mediaFileName}>
          Words
          <input
            type="file"
            accept=".json"
            onChange={({ target }) => {
              selectWordsFile(target.files?.[0]);
            }}
          />
        </label>
      )}
    </fieldset>
  );
}
