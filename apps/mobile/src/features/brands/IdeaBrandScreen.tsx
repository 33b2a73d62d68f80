import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import type { Brand } from '../../domain/brand.ts';
import { requireWritableBrand } from '../../operations/brands/requireWritableBrand.ts';
import { moveIdeaToBrand } from '../../operations/ideas/moveIdeaToBrand.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectBrands } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { BrandRow } from './BrandRow.tsx';

export function IdeaBrandScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const { ideaId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const brands = useAppState(selectBrands);
  const currentBrandId = useAppState(({ ideas }) => ideas.get(ideaId)?.brandId);
  if (!currentBrandId) return null;

  async function selectBrand(brand: Brand): Promise<void> {
    if (brand.id !== currentBrandId) {
      if (!(await requireWritableBrand(runtime, brand.id))) return;
      moveIdeaToBrand(runtime, ideaId, brand.id);
      toast.success(`Moved. You’re now in ${brand.name}.`);
    }
    navigation.goBack();
  }

  return (
    <BottomSheet title="Move to a brand" subtitle="It leaves its series and week plan.">
      <GroupedList>
        {brands.map((brand) => (
          <BrandRow
            key={brand.id}
            brand={brand}
            isSelected={brand.id === currentBrandId}
            onPress={() => selectBrand(brand)}
          />
        ))}
      </GroupedList>
    </BottomSheet>
  );
}
