import type { CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Checkbox } from './Checkbox.tsx';
import type { OptionControlsProps } from './OptionControlsProps.ts';

const INTERACTIONS = [
  { label: 'Comments', choiceName: 'allowsComments', restrictionName: 'isCommentDisabled' },
  { label: 'Duet', choiceName: 'allowsDuet', restrictionName: 'isDuetDisabled' },
  { label: 'Stitch', choiceName: 'allowsStitch', restrictionName: 'isStitchDisabled' },
] as const;

type TikTokInteractionRowProps = OptionControlsProps & { creatorInfo: Extract<CreatorInfo, { status: 'allowed' }> };

/** An interaction that the account has turned off cannot be checked. */
export function TikTokInteractionRow({ choices, onChange, creatorInfo }: TikTokInteractionRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="footnote" color="textSecondary">
        Allow
      </Text>
      <Row justify="space-between" style={styles.row}>
        {INTERACTIONS.map(({ label, choiceName, restrictionName }) => (
          <Checkbox
            key={choiceName}
            label={label}
            accessibilityLabel={`Allow ${label}`}
            isChecked={choices[choiceName] && !creatorInfo[restrictionName]}
            isDisabled={creatorInfo[restrictionName]}
            onChange={(isChecked) => onChange({ [choiceName]: isChecked })}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexWrap: 'wrap' },
});
