import { OUTPUT_HEIGHT, OUTPUT_WIDTH } from '@creator/video-editing';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Thumbnail } from '../../../components/Thumbnail.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { applyOpacity, type ColorName } from '../../../design-system/colors.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import type { FilePath } from '../../../domain/filePath.ts';
import { TaskFootnote } from './TaskFootnote.tsx';

const PICTURE_HEIGHT_RATIO = 0.41;
const MARK_SIZE = 22;

export type TaskStep<Step> = { step: Step; label: string; color: ColorName };

type TaskProgressProps<Step> = {
  navigationTitle: string;
  title: string;
  thumbnailPath: FilePath | null;
  steps: TaskStep<Step>[];
  /** Null before the first report. `progress` runs from 0 to 1. */
  current: { step: Step; progress: number } | null;
  footnote: string;
};

/** The picture is dimmed to the right of a line that moves with `progress`. */
function ProgressPicture({ thumbnailPath, progress }: { thumbnailPath: FilePath | null; progress: number }): ReactNode {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * PICTURE_HEIGHT_RATIO;
  const width = (height * OUTPUT_WIDTH) / OUTPUT_HEIGHT;
  const scrimStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(progress * width) }] }));
  return (
    <View style={styles.picture}>
      <Thumbnail path={thumbnailPath} width={width} height={height} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          { borderColor: colors.accent, backgroundColor: applyOpacity(colors.background, 0.6) },
          scrimStyle,
        ]}
      />
    </View>
  );
}

/** The screen of a running task. Leaving it cancels the task. */
export function TaskProgress<Step>({
  navigationTitle,
  title,
  thumbnailPath,
  steps,
  current,
  footnote,
}: TaskProgressProps<Step>): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const progress = current?.progress ?? 0;
  const percentage = Math.floor(progress * 100);
  const currentIndex = Math.max(
    0,
    steps.findIndex(({ step }) => step === current?.step),
  );

  return (
    <Screen
      header={<NavigationBar title={navigationTitle} isModal />}
      contentStyle={styles.content}
      footer={
        <>
          <TaskFootnote text={footnote} />
          <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <ProgressPicture thumbnailPath={thumbnailPath} progress={progress} />
      <View>
        <Row
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.heading}
        >
          <Text variant="title1" style={commonStyles.fill}>
            {title}
          </Text>
          <Text variant="title1" color="textTertiary">
            {percentage}%
          </Text>
        </Row>
        {steps.map(({ label, color }, index) => (
          <Fragment key={label}>
            {index > 0 && <Separator />}
            <Row
              accessible
              aria-label={index < currentIndex ? `${label}, done` : label}
              aria-busy={index === currentIndex}
              gap={spacing.md}
              style={styles.step}
            >
              <View
                style={[
                  commonStyles.centered,
                  styles.mark,
                  index < currentIndex && { backgroundColor: colors[color] },
                  index > currentIndex && { borderWidth: 2, borderColor: colors.separator },
                ]}
              >
                {index < currentIndex && <Icon icon={Check} size={14} strokeWidth={3} color="textOnFill" />}
                {index === currentIndex && <ActivityIndicator color={colors.textPrimary} />}
              </View>
              <Text color={index > currentIndex ? 'textTertiary' : 'textPrimary'} style={commonStyles.fill}>
                {label}
              </Text>
            </Row>
          </Fragment>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0, gap: spacing.xl },
  picture: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
  scrim: { borderLeftWidth: 2 },
  heading: { marginBottom: spacing.sm },
  step: { minHeight: MIN_TOUCH_SIZE },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.full },
});
