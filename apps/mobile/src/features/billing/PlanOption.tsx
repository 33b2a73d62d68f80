import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../design-system/Badge.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { OptionCard } from '../../design-system/OptionCard.tsx';
import { Row } from '../../design-system/Row.tsx';
import { SelectionMark } from '../../design-system/SelectionMark.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useServices } from '../../device/useServices.ts';
import { BILLING_PERIOD_LABELS, calculateSavingPercentage, formatMonthlyEquivalent, type Plan } from './planPrices.ts';

export const PLAN_OPTION_HEIGHT = 74;

type PlanOptionProps = {
  plan: Plan;
  /** The same tier's monthly plan, against which an annual plan shows its saving. */
  monthlyPlan: Plan | undefined;
  isSelected: boolean;
  onSelect: () => void;
};

export function PlanOption({ plan, monthlyPlan, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { getDeviceLocale } = useServices();
  const isAnnual = plan.billingPeriod === 'annual';
  const savingPercentage = isAnnual && monthlyPlan ? calculateSavingPercentage(plan, monthlyPlan) : 0;
  return (
    <OptionCard role="radio" isSelected={isSelected} onPress={onSelect} style={styles.option}>
      <SelectionMark isSelected={isSelected} />
      <View style={commonStyles.fill}>
        <Row style={styles.name}>
          <Text variant="headline">{isAnnual ? 'Yearly' : 'Monthly'}</Text>
          {savingPercentage > 0 && <Badge label={`Save ${savingPercentage}%`} tint="success" />}
        </Row>
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {isAnnual ? `${formatMonthlyEquivalent(plan, getDeviceLocale())} a month` : 'Billed each month'}
        </Text>
      </View>
      <View>
        <Text variant="title2" align="right">
          {plan.displayPrice}
        </Text>
        <Text variant="footnote" color="textSecondary" align="right" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {BILLING_PERIOD_LABELS[plan.billingPeriod]}
        </Text>
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingVertical: spacing.sm,
  },
  name: { flexWrap: 'wrap' },
});
