import { nicheSchema, type Niche } from '@creator/contracts/niches';
import Aperture from 'lucide-react-native/icons/aperture';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Brush from 'lucide-react-native/icons/brush';
import CarFront from 'lucide-react-native/icons/car-front';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cpu from 'lucide-react-native/icons/cpu';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Shirt from 'lucide-react-native/icons/shirt';
import Sofa from 'lucide-react-native/icons/sofa';
import Store from 'lucide-react-native/icons/store';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../design-system/Icon.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { PressableScale } from '../design-system/PressableScale.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useIsCompactHeight } from '../design-system/useIsCompactHeight.ts';
import { NICHE_LIBRARY } from '../domain/niches/nicheLibrary.ts';

const NICHE_ICONS: Record<Niche, IconComponent> = {
  fitness: Dumbbell,
  food: ChefHat,
  beauty: Brush,
  fashion: Shirt,
  travel: Plane,
  money: PiggyBank,
  business: Store,
  marketing: Megaphone,
  tech: Cpu,
  gaming: Gamepad2,
  parenting: Baby,
  wellness: Leaf,
  dating: Heart,
  career: BriefcaseBusiness,
  education: GraduationCap,
  comedy: Drama,
  music: Music,
  art: Palette,
  photo: Aperture,
  books: BookOpen,
  home: Sofa,
  property: KeyRound,
  cars: CarFront,
  pets: PawPrint,
  sports: Volleyball,
};
/** Above this Dynamic Type scale, the longest label no longer fits in five columns. */
const MAX_FIVE_COLUMN_FONT_SCALE = 1.25;

const LAYOUTS = {
  regular: { ringSize: 62, labelGap: spacing.sm, rowGap: 18 },
  compact: { ringSize: 52, labelGap: spacing.xs, rowGap: spacing.sm },
} as const;

type NicheGridProps = { selectedNiche: Niche | null; onSelect: (niche: Niche) => void };

export function NicheGrid({ selectedNiche, onSelect }: NicheGridProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_FIVE_COLUMN_FONT_SCALE ? '33.3%' : '19.99%';
  const { ringSize, labelGap, rowGap } = LAYOUTS[useIsCompactHeight() ? 'compact' : 'regular'];
  return (
    <View role="radiogroup" style={[styles.grid, { rowGap }]}>
      {nicheSchema.options.map((niche) => {
        const isSelected = niche === selectedNiche;
        return (
          <PressableScale
            key={niche}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onSelect(niche)}
            style={[styles.cell, { width, gap: labelGap }]}
          >
            <View
              style={[
                styles.ring,
                { width: ringSize, height: ringSize },
                isSelected ? { borderColor: colors.textPrimary } : { backgroundColor: colors.surface },
              ]}
            >
              <View style={[commonStyles.centered, styles.disc, isSelected && { backgroundColor: colors.accent }]}>
                <Icon
                  icon={NICHE_ICONS[niche]}
                  size={Math.round(ringSize * 0.42)}
                  strokeWidth={1.75}
                  color={isSelected ? 'textOnFill' : 'textPrimary'}
                />
              </View>
            </View>
            <Text variant="caption" color={isSelected ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
              {NICHE_LIBRARY[niche].label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer circles, which are centred in their cells, with the screen margins.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  cell: { alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radii.full },
  disc: { flex: 1, borderRadius: radii.full },
});
