import { StackActions, useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UsageMeter } from '../../components/UsageMeter.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTier } from '../../operations/billing/useTier.ts';
import { useAppState } from '../../store/useAppState.ts';

export function GenerationLimitScreen(): ReactNode {
  const navigation = useNavigation();
  const tier = useTier();
  const usage = useAppState((state) => state.account?.generationUsage);
  if (!usage) return null;
  const { generationCount, generationLimit, resetsAt } = usage;

  function showPaywall(): void {
    navigation.dispatch(
      StackActions.replace('Paywall', { tier: tier === 'free' ? 'pro' : 'studio', reason: 'generationLimit' }),
    );
  }

  return (
    <BottomSheet
      headerContent={
        <Row align="baseline" style={styles.count}>
          <Text variant={generationLimit < 100 ? 'numeral' : 'display'}>{`${generationCount}/${generationLimit}`}</Text>
          <Text variant="callout" color="textSecondary">
            used
          </Text>
        </Row>
      }
    >
      <UsageMeter usage={usage} />
      <View style={styles.explanation}>
        <Text role="heading" variant="title1">
          {resetsAt === null ? 'That was your last\nfree generation' : 'That was this month’s\nlast generation'}
        </Text>
        <Text color="textSecondary">
          {resetsAt !== null && `More arrive on ${dayjs(resetsAt).format('MMM D')}. `}
          You can still write, edit and film scripts.
        </Text>
      </View>
      {tier === 'studio' ? (
        <Button label="Got it" variant="inverse" onPress={() => navigation.goBack()} />
      ) : (
        <Row>
          <Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />
          <Button label="See plans" style={commonStyles.fill} onPress={showPaywall} />
        </Row>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  count: { flexWrap: 'wrap' },
  explanation: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.xxl },
});
