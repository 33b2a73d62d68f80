import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../design-system/EmptyState.tsx';
import { NavigationBar } from '../design-system/NavigationBar.tsx';
import { Screen } from '../design-system/Screen.tsx';

type MissingVideoNoticeProps = { navigationTitle: string; footer?: ReactNode };

/** Replaces a screen that needs a take whose file has been deleted. */
export function MissingVideoNotice({ navigationTitle, footer }: MissingVideoNoticeProps): ReactNode {
  return (
    <Screen header={<NavigationBar title={navigationTitle} />} footer={footer}>
      <EmptyState
        icon={VideoOff}
        title="This video was removed"
        message="Its footage is no longer on this iPhone. Your script is still here, and anything you saved to Photos or posted stays."
      />
    </Screen>
  );
}
