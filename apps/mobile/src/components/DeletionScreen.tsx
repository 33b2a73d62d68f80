import { PLATFORM_NAMES } from '@creator/contracts/platforms';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/Button.tsx';
import { GroupedList } from '../design-system/GroupedList.tsx';
import type { IconComponent } from '../design-system/Icon.tsx';
import { spacing } from '../design-system/layout.ts';
import { ListRow } from '../design-system/ListRow.tsx';
import { NavigationBar } from '../design-system/NavigationBar.tsx';
import { Screen } from '../design-system/Screen.tsx';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { Text } from '../design-system/Text.tsx';
import { Title } from '../design-system/Title.tsx';
import { usePendingAction } from '../design-system/usePendingAction.ts';
import { useServices } from '../device/useServices.ts';
import { formatCount } from '../domain/formatCount.ts';
import { getPostName } from '../domain/post.ts';
import type { DeletionOutcome, ServerRecords } from '../operations/account/serverRecords.ts';
import { useAppState } from '../store/useAppState.ts';

export type DeletionEffect = { icon: IconComponent; title: string; subtitle?: string };

const MAX_LISTED_NAME_COUNT = 4;

function listNames(names: string[]): string {
  const distinctNames = [...new Set(names)];
  const omittedCount = distinctNames.length - MAX_LISTED_NAME_COUNT;
  return [
    ...distinctNames.slice(0, MAX_LISTED_NAME_COUNT),
    ...(omittedCount > 0 ? [`and ${omittedCount} more`] : []),
  ].join('\n');
}

export function describeServerRecords({ posts, reviewLinks, linkedAccounts }: ServerRecords): DeletionEffect[] {
  return [
    posts.length > 0 && {
      icon: CalendarX,
      title: `${formatCount(posts.length, 'post')} won’t go out`,
      subtitle: listNames(posts.map(getPostName)),
    },
    reviewLinks.length > 0 && {
      icon: Link2Off,
      title: `${formatCount(reviewLinks.length, 'review link')} will stop working`,
    },
    linkedAccounts.length > 0 && {
      icon: Unplug,
      title: `${formatCount(linkedAccounts.length, 'account')} will be unlinked`,
      subtitle: listNames(linkedAccounts.map(({ handle, platform }) => `${handle} on ${PLATFORM_NAMES[platform]}`)),
    },
  ].filter((effect) => effect !== false);
}

type DeletionScreenProps = {
  title: string;
  /** Says what stays. */
  message: string;
  effects: DeletionEffect[];
  buttonLabel: string;
  needsConnection: boolean;
  onDelete: () => Promise<DeletionOutcome>;
  /** Shown above the effects. */
  children?: ReactNode;
};

/** Lists what a deletion loses, confirms it, and shows why it did not happen. */
export function DeletionScreen({
  title,
  message,
  effects,
  buttonLabel,
  needsConnection,
  onDelete,
  children,
}: DeletionScreenProps): ReactNode {
  const { dialogs, playHaptic } = useServices();
  const isBlocked = useAppState(({ isOnline }) => needsConnection && !isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const { isPending, startAction } = usePendingAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await onDelete();
    const isFailure = outcome === 'unreachable' || outcome === 'failed';
    if (isFailure) playHaptic('error');
    setHasFailed(isFailure);
  });

  const footer = (
    <>
      {isBlocked && (
        <StatusBanner
          severity="warning"
          icon={CloudOff}
          title="You’re offline"
          message="Connect first, so nothing is left running."
        />
      )}
      {hasFailed && !isBlocked && (
        <StatusBanner
          severity="danger"
          icon={CircleAlert}
          title="Not deleted yet"
          message="The server didn’t confirm it. Try again."
        />
      )}
      <Button
        label={buttonLabel}
        variant="destructive"
        isDisabled={isBlocked}
        isLoading={isPending}
        onPress={startAction}
      />
    </>
  );

  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <View style={styles.heading}>
        <Title>{title}</Title>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      <GroupedList title="What you lose">
        {effects.map((effect) => (
          <ListRow key={effect.title} {...effect} />
        ))}
      </GroupedList>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, marginBottom: spacing.sm } });
