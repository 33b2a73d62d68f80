import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { formatCompactCount } from '../../domain/formatViewCount.ts';
import type { VideoHookTypeResults } from '../../domain/videoHook.ts';

/** On a card of a deck that results have sorted: how the creator's posts of that type did. */
export function TypeResultsLabel({ medianViewCount, postCount }: VideoHookTypeResults): ReactNode {
  const medianText = medianViewCount === null ? null : `${formatCompactCount(medianViewCount)} median`;
  const sampleText = formatCount(postCount, 'post');
  return (
    <Row gap={spacing.xs} style={styles.label}>
      <Icon icon={Eye} size={15} color="textOnFill" />
      <Text
        variant="footnote"
        color="textOnFill"
        aria-label={medianText === null ? undefined : `${medianText} views over ${sampleText}`}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={commonStyles.shrink}
      >
        {medianText === null ? 'No results yet' : `${medianText} · ${sampleText}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1, marginTop: 3 } });
