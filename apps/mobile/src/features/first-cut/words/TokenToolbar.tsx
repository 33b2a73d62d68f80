import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import type { TranscriptToken } from './buildTranscriptParagraphs.ts';
import { useTokenActions } from './useTokenActions.ts';

export const TOOLBAR_HEIGHT = 50;

type TokenToolbarProps = {
  token: TranscriptToken;
  previousToken: TranscriptToken | undefined;
  nextToken: TranscriptToken | undefined;
  onSelect: (token: TranscriptToken) => void;
};

/** The actions of the selected token. A short word is narrower than a finger, so the arrows correct a missed tap. */
export function TokenToolbar({ token, previousToken, nextToken, onSelect }: TokenToolbarProps): ReactNode {
  const { colors } = useTheme();
  const actions = useTokenActions(token);
  return (
    <Row gap={spacing.xs} style={commonStyles.screenMargins}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous word"
        variant="raised"
        isDisabled={!previousToken}
        onPress={() => previousToken && onSelect(previousToken)}
      />
      <Row gap={0} align="stretch" style={[styles.actions, { backgroundColor: colors.textPrimary }]}>
        {actions.map(({ label, icon, run }) => (
          <PressableScale key={label} onPress={run} style={[commonStyles.centered, styles.action]}>
            <Icon icon={icon} size={16} color="textInverse" />
            <Text
              variant="footnoteStrong"
              color="textInverse"
              align="center"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </PressableScale>
        ))}
      </Row>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next word"
        variant="raised"
        isDisabled={!nextToken}
        onPress={() => nextToken && onSelect(nextToken)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, minHeight: TOOLBAR_HEIGHT, paddingHorizontal: spacing.sm, borderRadius: radii.full },
  action: { flexGrow: 1, flexShrink: 1, gap: 2, paddingTop: 2 },
});
