import { findPlaceholder } from '@creator/contracts/placeholders';
import { useState } from 'react';

type Selection = { start: number; end: number };
type SelectionProps = { selection: Selection | undefined; onChange: () => void; onSelectionChange: () => void };

function findInitialSelection(text: string): Selection {
  const placeholder = findPlaceholder(text);
  if (placeholder === null) return { start: text.length, end: text.length };
  const start = text.indexOf(placeholder);
  return { start, end: start + placeholder.length };
}

/**
 * Props for a text field that is focused on mount. Its first placeholder starts selected, so that typing
 * replaces it; without one, the caret starts at the end. The selection is uncontrolled afterwards.
 */
export function usePlaceholderSelection(initialText: string): SelectionProps {
  const [selection, setSelection] = useState<Selection | undefined>(() => findInitialSelection(initialText));
  const releaseSelection = (): void => setSelection(undefined);
  return { selection, onChange: releaseSelection, onSelectionChange: releaseSelection };
}
