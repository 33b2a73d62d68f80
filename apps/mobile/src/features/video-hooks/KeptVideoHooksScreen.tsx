import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppState } from '../../store/useAppState.ts';
import { KeptVideoHookList } from './KeptVideoHookList.tsx';

export function KeptVideoHooksScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const { ideaId } = route.params;
  const videoHooks = useAppState((state) => state.ideas.get(ideaId)?.videoHooks);
  return videoHooks ? <KeptVideoHookList ideaId={ideaId} videoHooks={videoHooks} /> : null;
}
