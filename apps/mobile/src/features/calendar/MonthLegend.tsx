import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostVideoThumbnail } from '../../components/PostVideoThumbnail.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { CalendarDay } from '../../domain/buildCalendarDays.ts';
import { DEFAULT_SCHEDULED_FILL } from './DayTile.tsx';
import { summarizeDay } from './summarizeDay.ts';

/** Larger than its swatch, which crops away the thumbnail's own corners. */
const THUMBNAIL_SIZE = 20;

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap={6}>
      {children}
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

/** VoiceOver skips it, because each cell names its own status. */
export function MonthLegend({ days }: { days: CalendarDay[] }): ReactNode {
  const { colors } = useTheme();
  const publishedDay = days.map(({ items }) => summarizeDay(items)).find((summary) => summary.kind === 'published');
  return (
    <Row aria-hidden gap={spacing.lg} justify="center" style={styles.legend}>
      <LegendEntry label="Posted">
        <View style={[commonStyles.centered, styles.swatch]}>
          {publishedDay ? (
            <PostVideoThumbnail post={publishedDay.post} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          ) : (
            <Icon icon={Clapperboard} size={12} color="textSecondary" />
          )}
        </View>
      </LegendEntry>
      <LegendEntry label="Scheduled">
        <View style={[styles.swatch, { backgroundColor: DEFAULT_SCHEDULED_FILL }]} />
      </LegendEntry>
      <LegendEntry label="Planned">
        <View style={[styles.swatch, styles.outline, { borderColor: colors.textTertiary }]} />
      </LegendEntry>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', marginTop: spacing.md },
  swatch: { width: 12, height: 15, borderRadius: 4, overflow: 'hidden' },
  outline: { borderWidth: 1, borderStyle: 'dashed' },
});
