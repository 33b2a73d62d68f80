import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { usePendingAction } from '../../../design-system/usePendingAction.ts';
import { requireSession } from '../../../operations/account/requireSession.ts';
import { exportData } from '../../../operations/storage/exportData.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';

export function DataScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const hasAccount = useAppState(({ account }) => account !== null);
  const { colors } = useTheme();
  const { isPending: isExporting, startAction: startExport } = usePendingAction(() => exportData(runtime));

  async function openAccountDeletion(): Promise<void> {
    if (await requireSession(runtime)) navigation.navigate('DeleteAccount');
  }

  return (
    <Screen header={<NavigationBar />}>
      <Title>Your data</Title>
      <Text color="textSecondary">
        Your memos, takes and library stay on this iPhone and in its backup. A video reaches our server only when you
        post it from here or share it for review.
      </Text>
      <GroupedList footnote="Audio and video aren’t in the file. Save videos to Photos from their cuts.">
        <ListRow
          icon={Share}
          title="Export my data"
          subtitle={hasAccount ? 'Your library and account, as JSON' : 'Your library, as JSON'}
          trailing={isExporting && <ActivityIndicator color={colors.textSecondary} />}
          onPress={startExport}
        />
      </GroupedList>
      <GroupedList>
        <ListRow
          icon={Smartphone}
          title="Delete data on this iPhone"
          subtitle="Your account and plan stay"
          isDestructive
          onPress={() => navigation.navigate('DeleteLocalData')}
        />
        <ListRow
          icon={UserRoundX}
          title="Delete my account"
          subtitle={hasAccount ? 'Your library stays on this iPhone' : 'If you have one, sign in to delete it'}
          isDestructive
          onPress={openAccountDeletion}
        />
      </GroupedList>
    </Screen>
  );
}
