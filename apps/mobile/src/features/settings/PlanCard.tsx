import { FREE_FIRST_CUT_LIMIT, FREE_IDEA_LIMIT, GENERATION_LIMITS } from '@creator/contracts/tiers';
import dayjs from 'dayjs';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TIER_NAMES } from '../../components/tierNames.ts';
import { UsageMeter } from '../../components/UsageMeter.tsx';
import { Badge } from '../../design-system/Badge.tsx';
import { Card } from '../../design-system/Card.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { formatCount } from '../../domain/formatCount.ts';
import { requireTier } from '../../operations/billing/requireTier.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

const SIGNED_OUT_USAGE = { generationCount: 0, generationLimit: GENERATION_LIMITS.free, resetsAt: null };

export function PlanCard(): ReactNode {
  const runtime = useRuntime();
  const tier = useTier();
  const usage = useAppState((state) => state.account?.generationUsage ?? SIGNED_OUT_USAGE);
  const { ideaCount, firstCutCount } = useAppState((state) => state.lifetimeCounts);
  const freeCountsText = `${Math.min(ideaCount, FREE_IDEA_LIMIT)}/${FREE_IDEA_LIMIT} ideas · ${Math.min(firstCutCount, FREE_FIRST_CUT_LIMIT)}/${FREE_FIRST_CUT_LIMIT} First Cut`;
  const resetText = usage.resetsAt && `Resets ${dayjs(usage.resetsAt).format('MMM D')}`;
  const openPlan = (): unknown =>
    tier === 'free' ? requireTier(runtime, 'pro', 'browsing') : runtime.navigation.navigate('ManagePlan');

  return (
    <Card>
      <Row>
        <Row align="baseline" style={styles.count}>
          <Text variant="largeTitle">{usage.generationCount.toLocaleString('en-US')}</Text>
          <Text variant="callout" color="textSecondary">
            of {formatCount(usage.generationLimit, 'generation')}
            {tier === 'free' && ' used'}
          </Text>
        </Row>
        <Badge label={TIER_NAMES[tier]} />
      </Row>
      <UsageMeter usage={usage} />
      <Row>
        <Text variant="footnote" color="textSecondary" style={commonStyles.fill}>
          {tier === 'free' ? freeCountsText : resetText}
        </Text>
        <PressableScale onPress={openPlan} style={styles.planLink}>
          <Row gap={2}>
            <Text variant="footnoteStrong">{tier === 'free' ? 'See plans' : 'Manage plan'}</Text>
            <Icon icon={ChevronRight} size={16} />
          </Row>
        </PressableScale>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, flexWrap: 'wrap' },
  planLink: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.md },
});
