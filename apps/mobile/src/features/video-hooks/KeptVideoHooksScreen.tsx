import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { useAppState } from '../../store/useAppState.ts';
import { KeptVideoHookList } from './KeptVideoHookList.tsx';

export function KeptVideoHooksScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const idea = useAppState(({ ideas }) => ideas.get(route.params.ideaId));
  return idea ? <KeptVideoHookList idea={idea} /> : <DeletedRecordNotice noun="idea" />;
}
