import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../design-system/TextField.tsx';
import { setDraftText } from '../../operations/capture/captureDraft.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { CaptureSession } from './useCaptureSession.ts';

/** Longer text is set in the body style, so that it stays readable. */
const MAX_LARGE_TEXT_LENGTH = 260;

type DraftTextFieldProps = Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'style'> & {
  session: CaptureSession;
  accessibilityLabel: string;
};

/** Edits the draft's text, and stores every change. */
export function DraftTextField({ session, ...fieldProps }: DraftTextFieldProps): ReactNode {
  const runtime = useRuntime();
  const text = session.draft?.text ?? '';
  return (
    <TextField
      multiline
      scrollEnabled={false}
      variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'title1'}
      value={text}
      onChangeText={(newText) => setDraftText(runtime, newText, session.postSlotId)}
      {...fieldProps}
    />
  );
}
