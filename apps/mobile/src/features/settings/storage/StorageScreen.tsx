import { useFocusEffect } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Button } from '../../../design-system/Button.tsx';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { radii } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { formatByteCount } from '../../../domain/formatByteCount.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { CLEANUP_CATEGORIES, type CleanupCategory } from '../../../domain/planCleanup.ts';
import { sumFileSizes } from '../../../domain/storageUsage.ts';
import { cleanUpStorage, readStorageReport, type StorageReport } from '../../../operations/storage/cleanUpStorage.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { CLEANUP_LABELS, CleanupOption } from './CleanupOption.tsx';
import { LargestIdeaList } from './LargestIdeaList.tsx';
import { StorageSummary } from './StorageSummary.tsx';

/** A take cannot be made again from what stays, so the user selects that category themselves. */
const DEFAULT_CATEGORIES = CLEANUP_CATEGORIES.filter((category) => category !== 'unusedTakes');

function StorageView({ report, onCleanUp }: { report: StorageReport; onCleanUp: () => void }): ReactNode {
  const runtime = useRuntime();
  const [checkedCategories, setCheckedCategories] = useState<CleanupCategory[]>(DEFAULT_CATEGORIES);
  const { cleanupPlan, fileSizes } = report;
  const categories = CLEANUP_CATEGORIES.filter((category) => cleanupPlan[category].length > 0);
  const selectedCategories = categories.filter((category) => checkedCategories.includes(category));
  const selectedSize = formatByteCount(
    sumFileSizes(
      fileSizes,
      selectedCategories.flatMap((category) => cleanupPlan[category]),
    ),
  );

  function toggleCategory(category: CleanupCategory): void {
    const otherCategories = checkedCategories.filter((checkedCategory) => checkedCategory !== category);
    setCheckedCategories(checkedCategories.includes(category) ? otherCategories : [...otherCategories, category]);
  }

  async function confirmCleanup(): Promise<void> {
    const lines = selectedCategories.map((category) =>
      formatCount(cleanupPlan[category].length, CLEANUP_LABELS[category].noun),
    );
    const isConfirmed = await runtime.services.dialogs.confirmAction({
      title: `Free up ${selectedSize}?`,
      message: ['This deletes from this iPhone, for good:', ...lines].join('\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const freedByteCount = cleanUpStorage(runtime, selectedCategories);
    onCleanUp();
    runtime.services.playHaptic('success');
    toast.success(`Freed ${formatByteCount(freedByteCount)}`);
  }

  const hasSelection = selectedCategories.length > 0;
  return (
    <Screen
      header={<NavigationBar />}
      footer={
        categories.length > 0 && (
          <Button
            label={hasSelection ? `Free up ${selectedSize}` : 'Pick what to delete'}
            isDisabled={!hasSelection}
            onPress={confirmCleanup}
          />
        )
      }
    >
      <Title>Storage</Title>
      <StorageSummary report={report} />
      {categories.length === 0 ? (
        <StatusBanner
          severity="success"
          icon={CircleCheck}
          title="Nothing to clean up"
          message="Unused takes and old exports show here."
        />
      ) : (
        <GroupedList title="Clean up" footnote="Whatever a cut, a draft or a scheduled post needs always stays.">
          {categories.map((category) => (
            <CleanupOption
              key={category}
              category={category}
              fileCount={cleanupPlan[category].length}
              byteCount={sumFileSizes(fileSizes, cleanupPlan[category])}
              isSelected={selectedCategories.includes(category)}
              onToggle={() => toggleCategory(category)}
            />
          ))}
        </GroupedList>
      )}
      <LargestIdeaList fileSizes={fileSizes} />
    </Screen>
  );
}

export function StorageScreen(): ReactNode {
  const runtime = useRuntime();
  const [report, setReport] = useState<StorageReport | null>(null);
  const refreshReport = useCallback(() => setReport(readStorageReport(runtime)), [runtime]);
  useFocusEffect(refreshReport);

  if (report) return <StorageView report={report} onCleanUp={refreshReport} />;
  return (
    <Screen header={<NavigationBar />}>
      <Title>Storage</Title>
      <Skeleton height={158} borderRadius={radii.card} />
    </Screen>
  );
}
