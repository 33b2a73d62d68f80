import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';
import { findLeadingVideoHook } from '../../domain/findLeadingVideoHook.ts';
import type { IdeaAction } from '../../domain/selectNextAction.ts';
import { ActionCard, ActionLabel } from './ActionCard.tsx';
import { useIdeaAction } from './useIdeaAction.ts';

export function IdeaActionCard({ action, isCompact }: { action: IdeaAction; isCompact: boolean }): ReactNode {
  const navigation = useNavigation();
  const { description, startAction, dismissWithUndo } = useIdeaAction(action);
  const { idea, filmSlot } = action;
  const videoHook = findLeadingVideoHook(idea);

  const label = filmSlot ? (
    <PressableScale
      aria-label={`${description.label}. Change time`}
      hitSlop={spacing.md}
      onPress={() => navigation.navigate('ScheduleFilming', { ideaId: idea.id, filmSlotId: filmSlot.id })}
      style={styles.timeButton}
    >
      <ActionLabel>{description.label}</ActionLabel>
      <Icon icon={ChevronDown} size={16} color="textOnFill" />
    </PressableScale>
  ) : (
    <ActionLabel>{description.label}</ActionLabel>
  );

  return (
    <ActionCard
      videoHookType={videoHook?.type}
      icon={description.icon}
      label={label}
      title={videoHook?.text ?? idea.title}
      isCompact={isCompact}
      onDismiss={dismissWithUndo}
    >
      <View accessible style={commonStyles.fill}>
        <Text variant="calloutStrong" color="textOnFill">
          {description.status}
        </Text>
        <Text variant="footnote" color="textOnFill">
          {description.detail}
        </Text>
      </View>
      <Button
        label={description.buttonLabel}
        variant="onFill"
        size={isCompact ? 'small' : 'large'}
        trailingIcon={ArrowRight}
        onPress={startAction}
      />
    </ActionCard>
  );
}

const styles = StyleSheet.create({ timeButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 } });
