import type { PreviewHandle } from '../PreviewHandle.ts';

/** `runCommand` runs a command against the app in the frame, and shows any error that it throws. */
export type ControlProps = { runCommand: (command: (preview: PreviewHandle) => unknown) => void };
