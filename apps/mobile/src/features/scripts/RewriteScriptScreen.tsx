import { fitsTargetLength } from '@creator/contracts/scripts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GenerationCostNote } from '../../components/GenerationCostNote.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import type { ScriptReference, ScriptSettings } from '../../domain/script.ts';
import { requestRewrite } from '../../operations/scripts/requestScript.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectScript } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { LengthPicker } from './LengthPicker.tsx';
import { TonePicker } from './TonePicker.tsx';
import { TONE_STYLES } from './toneStyles.ts';

const SHEET_TEXTS = {
  reshape: { title: 'Reshape', subtitle: 'Same content, new length or structure.' },
  revoice: { title: 'Revoice', subtitle: 'Same beats, new tone.' },
};

export function RewriteScriptScreen({
  route,
}: StaticScreenProps<ScriptReference & { kind: 'reshape' | 'revoice' }>): ReactNode {
  const { kind } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const version = useAppState((state) => selectScript(state, route.params)?.currentVersion);
  const [changedSettings, setChangedSettings] = useState<Partial<ScriptSettings>>({});
  if (!version) return null;
  const { tone, lengthSeconds } = { ...version, ...changedSettings };

  async function rewriteAndClose(): Promise<void> {
    const isQueued = await requestRewrite(runtime, route.params, kind, { tone, lengthSeconds });
    if (isQueued && navigation.isFocused()) navigation.goBack();
  }

  return (
    <BottomSheet {...SHEET_TEXTS[kind]}>
      {kind === 'reshape' ? (
        <LengthPicker
          selectedLength={lengthSeconds}
          onSelect={(value) => setChangedSettings({ lengthSeconds: value })}
        />
      ) : (
        <TonePicker selectedTone={tone} onSelect={(value) => setChangedSettings({ tone: value })} />
      )}
      {kind === 'revoice' && !fitsTargetLength(version.beats, lengthSeconds) && (
        <Text variant="callout" color="textSecondary">
          It will also be fitted to your {lengthSeconds}-second target.
        </Text>
      )}
      <View style={styles.footer}>
        <GenerationCostNote text="Uses 1 generation" />
        <Button
          label={kind === 'reshape' ? `Reshape to ${lengthSeconds} seconds` : `Revoice as ${TONE_STYLES[tone].label}`}
          onPress={rewriteAndClose}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, marginTop: spacing.sm } });
