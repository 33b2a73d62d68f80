import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceholderText } from '../../components/PlaceholderText.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { setVideoHookState } from '../../operations/video-hooks/updateVideoHook.ts';
import { CardIconButton } from './CardIconButton.tsx';
import { useScriptAction } from './useScriptAction.ts';

export function KeptVideoHookCard({ ideaId, videoHook }: { ideaId: string; videoHook: VideoHook }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const reference = { ideaId, videoHookId: videoHook.id };
  const { label: actionLabel, hasScript, openScript } = useScriptAction(reference);
  const { label: typeLabel, fill } = VIDEO_HOOK_TYPE_STYLES[videoHook.type];

  async function showMenu(): Promise<void> {
    const item = await runtime.services.dialogs.chooseMenuItem([
      { label: 'Edit hook', onSelect: () => navigation.navigate('EditVideoHook', reference) },
      { label: 'Write my own script', onSelect: () => navigation.navigate('WriteScript', reference) },
      hasScript
        ? { label: 'Script it again', onSelect: () => navigation.navigate('ScriptSetup', reference) }
        : { label: 'Move to skipped', onSelect: () => setVideoHookState(runtime, reference, 'skipped') },
    ]);
    item?.onSelect();
  }

  return (
    <PressableScale
      accessible={false}
      role="none"
      onPress={openScript}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <Row align="flex-start" gap={spacing.lg} style={styles.content}>
        <PlaceholderText variant="title1" color="textOnFill" style={commonStyles.fill}>
          {videoHook.text}
        </PlaceholderText>
        <VideoHookGlyph type={videoHook.type} size={56} />
      </Row>
      <Row>
        <Text
          variant="calloutStrong"
          color="textOnFill"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={commonStyles.fill}
        >
          {typeLabel}
        </Text>
        <CardIconButton icon={Ellipsis} accessibilityLabel={`More for ${typeLabel} hook`} onPress={showMenu} />
        <Button label={actionLabel} variant="onFill" size="small" trailingIcon={ArrowRight} onPress={openScript} />
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingLeft: spacing.xxl,
    borderRadius: radii.sheet,
  },
  content: { minHeight: 84, paddingRight: spacing.sm },
});
