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
import { useServices } from '../../device/useServices.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import { CardIconButton } from './CardIconButton.tsx';
import { useScriptAction } from './useScriptAction.ts';
import { useVideoHookEdits } from './useVideoHookEdits.ts';

/** Longer text is set smaller, so that one card does not fill the screen. */
const MAX_LARGE_TEXT_LENGTH = 80;

export function KeptVideoHookCard({ ideaId, videoHook }: { ideaId: string; videoHook: VideoHook }): ReactNode {
  const { dialogs } = useServices();
  const { saveState, openEditor, openScriptSetup, writeScript } = useVideoHookEdits(ideaId);
  const videoHookId = videoHook.id;
  const { label: actionLabel, hasScript, openScript } = useScriptAction({ ideaId, videoHookId });
  const { label: typeLabel, fill } = VIDEO_HOOK_TYPE_STYLES[videoHook.type];

  async function showMenu(): Promise<void> {
    const item = await dialogs.chooseMenuItem([
      { label: 'Edit hook', onSelect: () => openEditor(videoHookId) },
      { label: 'Write my own script', onSelect: () => writeScript(videoHookId) },
      hasScript
        ? { label: 'Script it again', onSelect: () => openScriptSetup(videoHookId) }
        : { label: 'Move to skipped', onSelect: () => saveState(videoHookId, 'skipped') },
    ]);
    await item?.onSelect();
  }

  return (
    <PressableScale
      accessible={false}
      role="none"
      onPress={openScript}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <Row align="flex-start" gap={spacing.lg} style={styles.content}>
        <PlaceholderText
          variant={videoHook.text.length > MAX_LARGE_TEXT_LENGTH ? 'title2' : 'title1'}
          color="textOnFill"
          style={commonStyles.fill}
        >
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
