import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GenerationCostNote } from '../../../components/GenerationCostNote.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import type { IconComponent } from '../../../design-system/Icon.tsx';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import { findScriptProblem } from '../../../domain/findScriptProblem.ts';
import type { RewriteKind } from '../../../domain/script.ts';
import { startFilming } from '../../../operations/takes/startFilming.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { BeatToolbar } from './BeatToolbar.tsx';
import { useActiveBeatIndex, useBeats, useScriptEditor } from './useScriptEditor.ts';

const REWRITE_ACTIONS: { kind: RewriteKind; label: string; icon: IconComponent }[] = [
  { kind: 'reshape', label: 'Reshape', icon: Shapes },
  { kind: 'revoice', label: 'Revoice', icon: AudioLines },
  { kind: 'rebuild', label: 'Rebuild', icon: RefreshCw },
];

type EditorFooterProps = { isRewritePending: boolean; onRewrite: (kind: RewriteKind) => Promise<void> };

export function EditorFooter({ isRewritePending, onRewrite }: EditorFooterProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { ideaId, scriptId } = useScriptEditor().reference;
  const activeIndex = useActiveBeatIndex();
  const canFilm = useBeats((beats) => findScriptProblem(beats) === null);
  const filmSlotId = useAppState((state) => state.ideas.get(ideaId)?.filmSlots.find((slot) => !slot.isCompleted)?.id);
  const hasRoomForIcons = useWindowDimensions().fontScale <= 1;

  return (
    <View style={styles.footer}>
      <Separator inset={-SCREEN_MARGIN} />
      {activeIndex >= 0 ? (
        <BeatToolbar index={activeIndex} />
      ) : (
        <>
          <GenerationCostNote text="Each rewrite uses 1 generation" />
          <Row>
            {REWRITE_ACTIONS.map(({ kind, label, icon }) => (
              <Button
                key={kind}
                label={label}
                icon={hasRoomForIcons ? icon : undefined}
                variant="secondary"
                size="small"
                isDisabled={isRewritePending}
                style={styles.rewriteButton}
                onPress={() => onRewrite(kind)}
              />
            ))}
          </Row>
          <Row>
            <Button
              label="Film later"
              variant="secondary"
              onPress={() => navigation.navigate('ScheduleFilming', { ideaId, filmSlotId })}
            />
            <Button
              label="Film it"
              icon={Video}
              isDisabled={!canFilm}
              style={commonStyles.fill}
              onPress={() => startFilming(runtime, ideaId, scriptId)}
            />
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The separator sits on the footer's top edge, where the list ends.
  footer: { gap: spacing.sm, marginTop: -spacing.sm },
  rewriteButton: { flex: 1, paddingHorizontal: spacing.xs },
});
