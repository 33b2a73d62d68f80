import { OUTPUT_HEIGHT } from '@creator/video-editing';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Slider } from '../../design-system/Slider.tsx';
import { SwitchRow } from '../../design-system/SwitchRow.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CAPTION_OFFSET_LIMITS, type CaptionSettings } from '../../domain/captionSettings.ts';
import { hasTranscript, type CutReference } from '../../domain/cut.ts';
import { CaptionStylePicker } from './captions/CaptionStylePicker.tsx';
import { MissingCaptionsBanner } from './captions/MissingCaptionsBanner.tsx';
import { BottomPanel } from './editor/BottomPanel.tsx';
import { CutEditorProvider } from './editor/CutEditorProvider.tsx';
import { UndoButton } from './editor/UndoButton.tsx';
import { useCutEditor } from './editor/useCutEditor.ts';
import { CutPreview } from './preview/CutPreview.tsx';
import { PlayButton } from './preview/PlayButton.tsx';
import { useCutPlayback } from './preview/useCutPlayback.ts';

const TITLE = 'Captions';
const OFFSET_STEP = 20;

function CaptionsEditor(): ReactNode {
  const { cut, applyEdit } = useCutEditor();
  const playback = useCutPlayback({ shouldAutoplay: true });
  const [draggedSettings, setDraggedSettings] = useState<CaptionSettings | null>(null);
  const { style, bottomOffset } = draggedSettings ?? cut.captionSettings;
  const hasWords = hasTranscript(cut);

  function saveOffset(newOffset: number): void {
    setDraggedSettings(null);
    applyEdit({ captionSettings: { style, bottomOffset: newOffset } });
  }

  return (
    <Screen isScrollable={false} header={<NavigationBar title={TITLE} trailing={<UndoButton />} />}>
      <Row align="flex-end" style={styles.stage}>
        <View style={commonStyles.fill} />
        <CutPreview playback={playback} captionSettings={draggedSettings} />
        <Row justify="flex-end" style={commonStyles.fill}>
          <PlayButton playback={playback} />
        </Row>
      </Row>
      <BottomPanel>
        {hasWords ? <CaptionStylePicker /> : <MissingCaptionsBanner />}
        <GroupedList>
          {hasWords && (
            <Row gap={spacing.lg} style={styles.positionRow}>
              <Text>Position</Text>
              <Slider
                accessibilityLabel="Caption position"
                valueText={`${Math.round((100 * bottomOffset) / OUTPUT_HEIGHT)}% from the bottom`}
                value={bottomOffset}
                minimumValue={CAPTION_OFFSET_LIMITS.min}
                maximumValue={CAPTION_OFFSET_LIMITS.max}
                step={OFFSET_STEP}
                onValueChange={(newOffset) => setDraggedSettings({ style, bottomOffset: newOffset })}
                onSlidingComplete={saveOffset}
                style={commonStyles.fill}
              />
            </Row>
          )}
          {hasWords && (
            <SwitchRow
              title="On-screen text"
              isOn={cut.isOverlayTextEnabled}
              onChange={(isOverlayTextEnabled) => applyEdit({ isOverlayTextEnabled })}
            />
          )}
          <SwitchRow
            title="Punch in at cuts"
            isOn={cut.isZoomEnabled}
            onChange={(isZoomEnabled) => applyEdit({ isZoomEnabled })}
          />
        </GroupedList>
      </BottomPanel>
    </Screen>
  );
}

export function CutCaptionsScreen({ route }: StaticScreenProps<CutReference>): ReactNode {
  return (
    <CutEditorProvider reference={route.params} title={TITLE}>
      <CaptionsEditor />
    </CutEditorProvider>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginBottom: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  positionRow: { paddingHorizontal: spacing.lg, paddingVertical: 3 },
});
