import type { ReactNode } from 'react';
import { CaptureActionCard } from './CaptureActionCard.tsx';
import { IdeaActionCard } from './IdeaActionCard.tsx';
import { useNextAction } from './useNextAction.ts';

export function NextActionCard({ isCompact }: { isCompact: boolean }): ReactNode {
  const nextAction = useNextAction();
  if (nextAction.kind !== 'capture') return <IdeaActionCard action={nextAction.ideaAction} isCompact={isCompact} />;
  const { continuation } = nextAction;
  // Today's film slot takes the whole card, and capture is left to the record dot below it.
  if (continuation?.filmSlot) return <IdeaActionCard action={continuation} isCompact={isCompact} />;
  return <CaptureActionCard continuation={continuation} isCompact={isCompact} />;
}
