import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon } from '../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../design-system/layout.ts';
import { PressableScale } from '../design-system/PressableScale.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { useTier } from '../operations/billing/useTier.ts';
import { useIsBrandReadOnly } from '../operations/brands/useIsBrandReadOnly.ts';
import { selectActiveBrand } from '../store/selectors.ts';
import { useAppState } from '../store/useAppState.ts';
import { BrandAvatar } from './BrandAvatar.tsx';

/** The active brand, as a button that opens the others. It is hidden for a user who can have only one. */
export function BrandSwitcher(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const tier = useTier();
  const brand = useAppState(selectActiveBrand);
  const brandCount = useAppState((state) => state.brands.size);
  const isReadOnly = useIsBrandReadOnly(brand.id);
  if (brandCount === 1 && tier !== 'studio') return null;

  return (
    <PressableScale
      aria-label={`Switch brand. ${brand.name}${isReadOnly ? ', read-only' : ''}`}
      onPress={() => navigation.navigate('SwitchBrand')}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <BrandAvatar brand={brand} size={32} />
      <Text
        variant="calloutStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={commonStyles.shrink}
      >
        {brand.name}
      </Text>
      <Icon icon={isReadOnly ? Lock : ChevronDown} size={16} color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 208,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.full,
  },
});
