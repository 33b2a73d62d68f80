import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandAvatar } from '../../components/BrandAvatar.tsx';
import { radii } from '../../design-system/layout.ts';
import { ListRow } from '../../design-system/ListRow.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { MAX_BRAND_COUNT } from '../../domain/brandDetails.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { selectBrands } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

export function BrandsRow(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const tier = useTier();
  const brands = useAppState(selectBrands);
  const summary = (
    <Row gap={6}>
      <Row gap={0}>
        {brands.map((brand) => (
          <View key={brand.id} style={[styles.avatar, { backgroundColor: colors.surface }]}>
            <BrandAvatar brand={brand} size={28} />
          </View>
        ))}
      </Row>
      {tier === 'studio' && (
        <Text variant="callout" color="textSecondary">
          {brands.length} of {MAX_BRAND_COUNT}
        </Text>
      )}
    </Row>
  );
  return (
    <ListRow icon={CircleUserRound} title="Brands" trailing={summary} onPress={() => navigation.navigate('Brands')} />
  );
}

const styles = StyleSheet.create({ avatar: { marginLeft: -7, padding: 2, borderRadius: radii.full } });
