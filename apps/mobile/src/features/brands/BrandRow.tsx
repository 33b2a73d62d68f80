import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandAvatar } from '../../components/BrandAvatar.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { SelectionMark } from '../../design-system/SelectionMark.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import type { Brand } from '../../domain/brand.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { useAppState } from '../../store/useAppState.ts';

type BrandRowProps = {
  brand: Brand;
  /** Makes the row a radio option. Without it, the row is a button that edits the brand. */
  isSelected?: boolean;
  onPress: Action;
};

export function BrandRow({ brand, isSelected, onPress }: BrandRowProps): ReactNode {
  const isReadOnly = useIsBrandReadOnly(brand.id);
  const ideaCount = useAppState(
    ({ ideas }) => [...ideas.values()].filter(({ brandId }) => brandId === brand.id).length,
  );
  const paddingVertical = useIsCompactHeight() ? 10 : spacing.lg;
  const isOption = isSelected !== undefined;
  return (
    <PressableScale
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={isOption ? undefined : `Edit ${brand.name}`}
      haptic="selection"
      onPress={onPress}
      style={[styles.row, { paddingVertical }]}
    >
      <BrandAvatar brand={brand} size={48} />
      <View style={[commonStyles.fill, styles.labels]}>
        <Text variant="headline">{brand.name}</Text>
        <Text variant="footnote" color="textSecondary">
          {isReadOnly ? 'Read-only' : NICHE_LIBRARY[brand.niche].label} · {formatCount(ideaCount, 'idea')}
        </Text>
      </View>
      {isReadOnly && <Icon icon={Lock} size={17} color="textTertiary" />}
      {isOption ? <SelectionMark isSelected={isSelected} /> : <Icon icon={Pencil} color="textSecondary" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  labels: { gap: 2 },
});
