import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button } from '../../design-system/Button.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { MAX_BRAND_COUNT } from '../../domain/brandDetails.ts';
import { requireTier } from '../../operations/billing/requireTier.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { switchBrand } from '../../operations/brands/switchBrand.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectBrands, selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { BrandRow } from './BrandRow.tsx';
import { StudioBrandsCard } from './StudioBrandsCard.tsx';

export function BrandsScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const hasStudio = useTier() === 'studio';
  const brands = useAppState(selectBrands);
  const { activeBrandId } = useAppState(selectProfile);
  const [isEditing, setIsEditing] = useState(false);
  const hasOneBrand = brands.length === 1;
  const isAtLimit = brands.length >= MAX_BRAND_COUNT;
  const requireStudio = (): Promise<boolean> => requireTier(runtime, 'studio', 'brands');

  async function addBrand(): Promise<void> {
    if (await requireStudio()) navigation.navigate('EditBrand', { brandId: null });
  }

  const editButton = (
    <Button
      label={isEditing ? 'Done' : 'Edit'}
      variant={isEditing ? 'inverse' : 'secondary'}
      size="small"
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  const footer =
    hasStudio || hasOneBrand ? (
      <>
        {isAtLimit && (
          <StatusBanner
            severity="warning"
            icon={TriangleAlert}
            title={`${MAX_BRAND_COUNT} brands is the limit`}
            message="Remove one to add another."
          />
        )}
        <Button label="Add a brand" icon={Plus} isDisabled={isAtLimit} onPress={addBrand} />
      </>
    ) : (
      <Button label="Unlock with Studio" onPress={requireStudio} />
    );

  return (
    <Screen header={<NavigationBar trailing={!hasOneBrand && editButton} />} footer={footer}>
      <Row align="baseline" justify="space-between">
        <Title>Brands</Title>
        {hasStudio && (
          <Text variant="callout" color="textSecondary">
            {brands.length} of {MAX_BRAND_COUNT}
          </Text>
        )}
      </Row>
      <GroupedList>
        {brands.map((brand) =>
          isEditing || hasOneBrand ? (
            <BrandRow
              key={brand.id}
              brand={brand}
              onPress={() => navigation.navigate('EditBrand', { brandId: brand.id })}
            />
          ) : (
            <BrandRow
              key={brand.id}
              brand={brand}
              isSelected={brand.id === activeBrandId}
              onPress={() => switchBrand(runtime, brand.id)}
            />
          ),
        )}
      </GroupedList>
      {!hasStudio && !hasOneBrand && (
        <StatusBanner
          severity="neutral"
          icon={Lock}
          title="Extra brands are read-only"
          message="Nothing is lost, and their posts still go out."
        />
      )}
      {!hasStudio && hasOneBrand && <StudioBrandsCard />}
    </Screen>
  );
}
