import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { ThemeProvider } from '../../design-system/theme.tsx';
import { Teleprompter } from './Teleprompter.tsx';
import { useScriptTakes, type ScriptParams } from './useScriptTakes.ts';

export function TeleprompterScreen({ route }: StaticScreenProps<ScriptParams>): ReactNode {
  const navigation = useNavigation();
  const scriptTakes = useScriptTakes(route.params);
  if (!scriptTakes) return <DeletedRecordNotice noun="script" />;
  const { idea, script, takes, subject } = scriptTakes;

  /** Returns to the take list, or replaces this screen with it. */
  const openTakes = (): void => navigation.dispatch(StackActions.popTo('Takes', route.params));

  return (
    <ThemeProvider colorScheme="dark">
      <Teleprompter
        subject={subject}
        beats={script.currentVersion.beats}
        locale={idea.locale}
        earlierTakes={takes}
        fixedFacing={null}
        framingGuidePath={null}
        onTakeSaved={openTakes}
        onOpenTakes={openTakes}
      />
    </ThemeProvider>
  );
}
