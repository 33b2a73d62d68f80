import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeletedRecordNotice } from '../../../components/DeletedRecordNotice.tsx';
import { ReadOnlyBrandBanner } from '../../../components/ReadOnlyBrandBanner.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { BeatCard } from './BeatCard.tsx';
import { useOriginalTake, type OriginalTakeParams } from './useOriginalTake.ts';

/** How each beat of a take went, with its reshoots. */
export function TakeBeatsScreen({ route }: StaticScreenProps<OriginalTakeParams>): ReactNode {
  const original = useOriginalTake(route.params);
  if (!original) return <DeletedRecordNotice noun="take" />;
  const { idea, take, version } = original;
  const coverage = take.transcript?.coverage;

  return (
    <Screen
      header={<NavigationBar title="Reshoot a beat" subtitle={`Take ${take.takeNumber}`} />}
      contentStyle={styles.content}
    >
      <Text variant="callout" color="textSecondary" style={styles.introduction}>
        Film only the part you want to fix. First Cut drops it in and matches the sound.
      </Text>
      <ReadOnlyBrandBanner brandId={idea.brandId} />
      {coverage &&
        version.beats.map((beat, index) => (
          <BeatCard key={beat.id} idea={idea} take={take} coverage={coverage} beat={beat} beatIndex={index} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm }, introduction: { marginBottom: spacing.sm } });
