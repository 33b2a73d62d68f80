import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { exportData } from '../../../operations/storage/exportData.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

export function UnreadableRecordsBanner(): ReactNode {
  const runtime = useRuntime();
  const [entryCount] = useState(() => Object.keys(runtime.store.readUnreadableEntries()).length);
  if (entryCount === 0) return null;
  return (
    <StatusBanner
      severity="warning"
      icon={TriangleAlert}
      title={`${formatCount(entryCount, 'saved item')} didn’t open`}
      message="Nothing was deleted. Update the app, or export a copy."
      action={{ label: 'Export', onPress: () => exportData(runtime) }}
    />
  );
}
