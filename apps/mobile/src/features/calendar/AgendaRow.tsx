import { PLATFORM_FEED_NAMES, type Platform } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import type { StatusStyle } from '../../components/postStatusStyles.ts';
import { StatusLabel } from '../../components/StatusLabel.tsx';
import { applyOpacity, type ColorName } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';

export const AGENDA_THUMBNAIL_SIZE = { width: 40, height: 48 };

/** `plain` is done, `muted` did not happen, `card` is ahead, `outline` needs an idea, and `filled` needs the user. */
type AgendaRowVariant = 'plain' | 'muted' | 'card' | 'outline' | 'filled';

const TEXT_COLORS: Partial<Record<AgendaRowVariant, ColorName>> = { muted: 'textTertiary', filled: 'textOnFill' };

type AgendaRowProps = {
  variant: AgendaRowVariant;
  /** The background of the `filled` variant. */
  fill?: string;
  leading: ReactNode;
  title: string;
  status?: StatusStyle;
  detail: string;
  platforms?: readonly Platform[];
  trailing?: ReactNode;
  onPress?: Action;
};

export function AgendaRow({
  variant,
  fill,
  leading,
  title,
  status,
  detail,
  platforms = [],
  trailing,
  onPress,
}: AgendaRowProps): ReactNode {
  const { colors } = useTheme();
  const variantStyles: Partial<Record<AgendaRowVariant, ViewStyle>> = {
    card: { backgroundColor: colors.surface },
    filled: { backgroundColor: fill ?? colors.accent },
    outline: { borderStyle: 'dashed', borderColor: applyOpacity(colors.textTertiary, 0.6) },
  };
  const feedNames = platforms.map((platform) => PLATFORM_FEED_NAMES[platform]);
  const containerProps = {
    'aria-label': [title, status?.label, detail, ...feedNames].filter(Boolean).join(', '),
    style: [styles.row, variantStyles[variant]],
  };

  const content = (
    <>
      <View style={[commonStyles.centered, AGENDA_THUMBNAIL_SIZE]}>{leading}</View>
      <View style={styles.labels}>
        <Text variant="calloutStrong" color={TEXT_COLORS[variant]} numberOfLines={2}>
          {title}
        </Text>
        <Row>
          <View style={styles.details}>
            {status && <StatusLabel {...status} />}
            <Text variant="footnote" color={TEXT_COLORS[variant] ?? 'textSecondary'}>
              {detail}
            </Text>
          </View>
          <Row gap={5}>
            {platforms.map((platform) => (
              <PlatformIcon key={platform} platform={platform} size={13} color="textSecondary" />
            ))}
          </Row>
        </Row>
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <PressableScale {...containerProps} onPress={onPress}>
      {content}
    </PressableScale>
  ) : (
    <View {...containerProps} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 7,
    paddingRight: 11,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  labels: { flex: 1, gap: 2 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
