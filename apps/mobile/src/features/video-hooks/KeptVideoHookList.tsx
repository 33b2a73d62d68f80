import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import type { Idea } from '../../domain/idea.ts';
import { KeptListFooter } from './KeptListFooter.tsx';
import { KeptVideoHookCard } from './KeptVideoHookCard.tsx';

/** The whole screen of an idea's kept video hooks. The deck also shows it after its last card. */
export function KeptVideoHookList({ idea, headerAction }: { idea: Idea; headerAction?: ReactNode }): ReactNode {
  const keptVideoHooks = idea.videoHooks.filter(({ state }) => state === 'kept');
  const skippedCount = idea.videoHooks.filter(({ state }) => state === 'skipped').length;
  const undecidedCount = idea.videoHooks.filter(({ state }) => state === 'new').length;

  return (
    <Screen
      header={<NavigationBar title="Kept hooks" trailing={headerAction} />}
      contentStyle={styles.list}
      footer={
        <KeptListFooter
          ideaId={idea.id}
          keptCount={keptVideoHooks.length}
          skippedCount={skippedCount}
          undecidedCount={undecidedCount}
        />
      }
    >
      <ReadOnlyBrandBanner brandId={idea.brandId} />
      {keptVideoHooks.length === 0 && (
        <EmptyState
          icon={Heart}
          title="Nothing kept yet"
          message={
            skippedCount > 0 && undecidedCount === 0
              ? 'Your skips shape the next nine. Or take a second look at these.'
              : 'Hooks you keep land here.'
          }
        />
      )}
      {keptVideoHooks.map((videoHook) => (
        <KeptVideoHookCard key={videoHook.id} ideaId={idea.id} videoHook={videoHook} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
