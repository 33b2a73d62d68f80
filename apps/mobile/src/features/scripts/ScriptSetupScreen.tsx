import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { GenerationCostNote } from '../../components/GenerationCostNote.tsx';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { Row } from '../../design-system/Row.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import type { VideoHookReference } from '../../domain/videoHook.ts';
import { requestScript } from '../../operations/scripts/requestScript.ts';
import { selectWaitingScriptRequest } from '../../operations/scripts/selectWaitingScriptRequest.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectSuggestedScriptSettings, selectVideoHook } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { LengthPicker } from './LengthPicker.tsx';
import { TonePicker } from './TonePicker.tsx';
import { TONE_STYLES } from './toneStyles.ts';
import { VideoHookBanner } from './VideoHookBanner.tsx';

export function ScriptSetupScreen({ route }: StaticScreenProps<VideoHookReference>): ReactNode {
  const { ideaId, videoHookId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const videoHook = useAppState((state) => selectVideoHook(state, route.params));
  const [earlierRequest] = useState(() => selectWaitingScriptRequest(runtime.store.getState(), videoHookId));
  const [settings, setSettings] = useState(() => selectSuggestedScriptSettings(runtime.store.getState(), ideaId));
  if (!videoHook) return null;

  function openScript(scriptId: string): void {
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('ScriptEditor', { ideaId, scriptId }));
  }

  async function generateScript(): Promise<void> {
    const scriptId = await requestScript(runtime, { ideaId, videoHookId }, settings);
    if (scriptId !== null) openScript(scriptId);
  }

  const footer = earlierRequest ? (
    <Button label="Open script" onPress={() => openScript(earlierRequest.scriptId)} />
  ) : (
    <>
      <GenerationCostNote text="Uses 1 generation" />
      <Row>
        <Button
          label="Use my own"
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace('WriteScript', { ideaId, videoHookId }))}
        />
        <Button label="Write my script" style={commonStyles.fill} onPress={generateScript} />
      </Row>
    </>
  );

  return (
    <PageSheet title="Set up your script" footer={footer} contentStyle={{ gap: isCompact ? spacing.md : spacing.xl }}>
      <VideoHookBanner videoHook={videoHook} />
      {earlierRequest ? (
        <StatusBanner
          severity="neutral"
          icon={Clock}
          title="You already asked for this one"
          message={`${TONE_STYLES[earlierRequest.tone].label}, ${earlierRequest.lengthSeconds} seconds.`}
        />
      ) : (
        <>
          <LengthPicker
            selectedLength={settings.lengthSeconds}
            onSelect={(lengthSeconds) => setSettings({ ...settings, lengthSeconds })}
          />
          <TonePicker selectedTone={settings.tone} onSelect={(tone) => setSettings({ ...settings, tone })} />
        </>
      )}
    </PageSheet>
  );
}
