import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { radii } from '../design-system/layout.ts';
import { Text } from '../design-system/Text.tsx';
import type { Brand } from '../domain/brand.ts';
import { selectBrands } from '../store/selectors.ts';
import { useAppState } from '../store/useAppState.ts';
import { VIDEO_HOOK_TYPE_STYLES } from './videoHookTypeStyles.ts';

/** One for each brand, oldest first. */
const FILL_COLORS = (['howTo', 'resultFirst', 'story', 'stat', 'mistake'] as const).map(
  (type) => VIDEO_HOOK_TYPE_STYLES[type].fill,
);

function getInitial(name: string): string {
  return (/[\p{L}\p{N}]/u.exec(name) ?? /./u.exec(name))?.[0].toUpperCase() ?? '';
}

export function BrandAvatar({ brand, size }: { brand: Brand; size: number }): ReactNode {
  const brandIndex = useAppState((state) => selectBrands(state).findIndex(({ id }) => id === brand.id));
  const backgroundColor = FILL_COLORS.at(brandIndex % FILL_COLORS.length);
  return (
    <View
      aria-hidden
      style={[commonStyles.centered, { width: size, height: size, borderRadius: radii.full, backgroundColor }]}
    >
      <Text
        variant="title2"
        color="textOnFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {getInitial(brand.name)}
      </Text>
    </View>
  );
}
