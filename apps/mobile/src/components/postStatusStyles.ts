import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ColorName } from '../design-system/colors.ts';
import type { IconComponent } from '../design-system/Icon.tsx';
import type { PostStatus } from '../operations/publishing/selectPostStatus.ts';

export type StatusStyle = { label: string; icon: IconComponent; color: ColorName };

export const POST_STATUS_STYLES: Record<PostStatus, StatusStyle> = {
  draft: { label: 'Draft', icon: Pencil, color: 'textSecondary' },
  queued: { label: 'Queued', icon: Clock, color: 'warning' },
  uploading: { label: 'Uploading', icon: CloudUpload, color: 'textSecondary' },
  scheduled: { label: 'Scheduled', icon: CalendarCheck, color: 'success' },
  relinkNeeded: { label: 'Needs relink', icon: TriangleAlert, color: 'warning' },
  updating: { label: 'Sending', icon: RefreshCw, color: 'textSecondary' },
  changeQueued: { label: 'Change queued', icon: Clock, color: 'warning' },
  publishing: { label: 'Posting', icon: Send, color: 'accentText' },
  published: { label: 'Posted', icon: Check, color: 'success' },
  failed: { label: 'Needs you', icon: CircleAlert, color: 'danger' },
  cancelling: { label: 'Cancelling', icon: RefreshCw, color: 'textSecondary' },
  cancelQueued: { label: 'Cancel queued', icon: Clock, color: 'warning' },
  stillScheduled: { label: 'Still scheduled', icon: TriangleAlert, color: 'warning' },
  cancelled: { label: 'Cancelled', icon: Ban, color: 'textTertiary' },
};
