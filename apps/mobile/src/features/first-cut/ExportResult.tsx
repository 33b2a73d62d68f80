import { OUTPUT_HEIGHT, OUTPUT_WIDTH } from '@creator/video-editing';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TakePlayer } from '../../components/TakePlayer.tsx';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useAnnouncement } from '../../design-system/useAnnouncement.ts';
import { usePendingAction } from '../../design-system/usePendingAction.ts';
import { useServices } from '../../device/useServices.ts';
import { buildShareCaption } from '../../domain/buildShareCaption.ts';
import type { CutExport } from '../../domain/cut.ts';
import { formatByteCount } from '../../domain/formatByteCount.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import type { IdeaCut } from '../../operations/first-cut/findCut.ts';
import { saveExportToPhotos, shareExport } from '../../operations/first-cut/shareExport.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

const PLAYER_HEIGHT_RATIO = 0.5;
/** In a shorter player the controls would cover the captions. */
const MIN_PLAYER_HEIGHT = 362;

type DeliveryOutcome = 'saved' | 'denied' | 'shared';

const OUTCOME_TITLES: Record<DeliveryOutcome, string> = {
  saved: 'Saved to your camera roll',
  shared: 'Caption copied, ready to paste',
  denied: 'Photos access is off',
};

function DeliveryBanner({ outcome }: { outcome: DeliveryOutcome }): ReactNode {
  const { permissions } = useServices();
  const title = OUTCOME_TITLES[outcome];
  switch (outcome) {
    case 'saved':
      return <StatusBanner severity="success" icon={CircleCheck} title={title} />;
    case 'shared':
      return <StatusBanner severity="success" icon={ClipboardCheck} title={title} />;
    case 'denied':
      return (
        <StatusBanner
          severity="warning"
          icon={ImageOff}
          title={title}
          action={{ label: 'Open Settings', onPress: permissions.openSettings }}
        />
      );
  }
}

/** The finished video, and the ways to get it to a platform by hand. */
export function ExportResult({ idea, cut, cutExport }: IdeaCut & { cutExport: CutExport }): ReactNode {
  const runtime = useRuntime();
  const { services } = runtime;
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<DeliveryOutcome | null>(null);
  const { isPending: isSaving, startAction: saveToPhotos } = usePendingAction(async () =>
    setOutcome(await saveExportToPhotos(services, cutExport)),
  );
  const playerHeight = Math.max(MIN_PLAYER_HEIGHT, useWindowDimensions().height * PLAYER_HEIGHT_RATIO);
  const hasRoomForTitle = outcome === null || playerHeight > MIN_PLAYER_HEIGHT;
  const isDelivered = outcome === 'saved' || outcome === 'shared';
  useAnnouncement(outcome ? OUTCOME_TITLES[outcome] : 'Ready to post');

  async function shareVideo(): Promise<void> {
    await shareExport(services, cutExport, buildShareCaption(idea, cut));
    setOutcome('shared');
  }

  function openMarkPosted(): void {
    navigation.navigate('MarkPosted', { ideaId: idea.id, cutId: cut.id, cutExportId: cutExport.id });
  }

  return (
    <Screen
      header={<NavigationBar title="Export" isModal />}
      contentStyle={styles.content}
      footer={
        <>
          {outcome && <DeliveryBanner outcome={outcome} />}
          <Row>
            <Button
              label="Share"
              icon={Share}
              variant={outcome === 'denied' ? 'primary' : 'secondary'}
              onPress={shareVideo}
            />
            <Button
              label="Save to Photos"
              icon={Download}
              variant={outcome === null ? 'primary' : 'secondary'}
              isLoading={isSaving}
              onPress={saveToPhotos}
              style={commonStyles.fill}
            />
          </Row>
          <Button
            label="I posted this"
            icon={Check}
            variant={isDelivered ? 'primary' : 'plain'}
            onPress={() => runIdeaEdit(runtime, idea.id, openMarkPosted)}
          />
        </>
      }
    >
      <TakePlayer
        videoPath={cutExport.videoPath}
        durationMs={cutExport.durationMs}
        shape="portrait"
        style={[styles.player, { height: playerHeight }]}
      />
      {hasRoomForTitle && (
        <View style={styles.labels}>
          <Title align="center">Ready to post</Title>
          <Text variant="callout" color="textSecondary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {`${formatDuration(cutExport.durationMs)} · ${OUTPUT_WIDTH}p · ${formatByteCount(cutExport.byteCount)}`}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: 0 },
  player: { alignSelf: 'center', aspectRatio: OUTPUT_WIDTH / OUTPUT_HEIGHT },
  labels: { gap: spacing.xs, paddingTop: spacing.xs },
});
