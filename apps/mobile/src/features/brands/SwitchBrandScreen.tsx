import { StackActions, useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { switchBrand } from '../../operations/brands/switchBrand.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectBrands, selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { BrandRow } from './BrandRow.tsx';

export function SwitchBrandScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const brands = useAppState(selectBrands);
  const { activeBrandId } = useAppState(selectProfile);

  function selectBrand(brandId: string): void {
    switchBrand(runtime, brandId);
    navigation.goBack();
  }

  return (
    <BottomSheet title="Switch brand" subtitle="Each has its own ideas and accounts.">
      <GroupedList>
        {brands.map((brand) => (
          <BrandRow
            key={brand.id}
            brand={brand}
            isSelected={brand.id === activeBrandId}
            onPress={() => selectBrand(brand.id)}
          />
        ))}
      </GroupedList>
      <Button
        label="Manage brands"
        icon={Settings2}
        variant="secondary"
        onPress={() => navigation.dispatch(StackActions.replace('Brands'))}
      />
    </BottomSheet>
  );
}
