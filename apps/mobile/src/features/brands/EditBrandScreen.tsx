import type { Niche } from '@creator/contracts/niches';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { useDiscardPrompt } from '../../components/useDiscardPrompt.ts';
import { Button } from '../../design-system/Button.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import type { Brand } from '../../domain/brand.ts';
import {
  findBrandNameProblem,
  findBrandProblem,
  MAX_BRAND_COUNT,
  type BrandDetails,
} from '../../domain/brandDetails.ts';
import { DEFAULT_CAPTION_SETTINGS } from '../../domain/captionSettings.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { requireWritableBrand } from '../../operations/brands/requireWritableBrand.ts';
import { createBrand, updateBrand } from '../../operations/brands/saveBrand.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectBrands } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { BrandContentFields } from './BrandContentFields.tsx';
import { CaptionStyleOptions } from './CaptionStyleOptions.tsx';
import { FormSection } from './FormSection.tsx';
import { VoiceSampleFields } from './VoiceSampleFields.tsx';

type BrandForm = Omit<BrandDetails, 'niche'> & { niche: Niche | null };

const EMPTY_FORM: BrandForm = {
  name: '',
  niche: null,
  topics: '',
  voiceSamples: [],
  captionSettings: DEFAULT_CAPTION_SETTINGS,
};

/** `brand` is null for a new brand. */
function BrandEditor({ brand }: { brand: Brand | null }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const tier = useTier();
  const otherNames = useAppState((state) =>
    selectBrands(state).flatMap(({ id, name }) => (id === brand?.id ? [] : [name])),
  );
  const [initialForm] = useState<BrandForm>(brand ?? EMPTY_FORM);
  const [form, setForm] = useState(initialForm);
  const [nameProblem, setNameProblem] = useState<string | null>(null);
  const hasChanges = JSON.stringify(form) !== JSON.stringify(initialForm);
  const allowLeaving = useDiscardPrompt(hasChanges, brand ? 'Discard your changes?' : 'Discard this brand?');
  const { niche, captionSettings } = form;

  const updateForm = (changes: Partial<BrandForm>): void => setForm((currentForm) => ({ ...currentForm, ...changes }));

  function editName(name: string): void {
    updateForm({ name });
    setNameProblem(findBrandNameProblem(name, otherNames));
  }

  function showProblem(message: string): void {
    runtime.services.playHaptic('error');
    toast.error(message);
  }

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveDetails(details: BrandDetails): Promise<void> {
    if (!brand) {
      const outcome = await createBrand(runtime, details);
      if (outcome === 'limitReached') showProblem(`${MAX_BRAND_COUNT} brands is the limit. Remove one to add another.`);
      if (outcome === 'created') closeEditor();
    } else if (await requireWritableBrand(runtime, brand.id)) {
      updateBrand(runtime, brand.id, details);
      closeEditor();
    }
  }

  async function submitForm(): Promise<void> {
    setNameProblem(findBrandNameProblem(form.name, otherNames));
    if (!niche) {
      showProblem('Pick a niche for this brand.');
      return;
    }
    const details = { ...form, niche };
    const problem = findBrandProblem(details, otherNames);
    if (problem === null) await saveDetails(details);
    else showProblem(problem);
  }

  const deleteButton = brand && otherNames.length > 0 && (
    <IconButton
      icon={Trash}
      accessibilityLabel="Delete this brand"
      onPress={() => navigation.navigate('DeleteBrand', { brandId: brand.id })}
    />
  );

  return (
    <Screen
      header={<NavigationBar title={brand ? 'Edit brand' : 'New brand'} trailing={deleteButton} />}
      footer={<Button label={brand ? 'Save' : 'Create brand'} isDisabled={!hasChanges} onPress={submitForm} />}
      contentStyle={styles.content}
    >
      {brand && <ReadOnlyBrandBanner brandId={brand.id} />}
      <FormSection title="Name">
        <TextField
          accessibilityLabel="Brand name"
          placeholder="A client or a channel"
          isFilled
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          value={form.name}
          errorMessage={nameProblem}
          onChangeText={editName}
        />
      </FormSection>
      <BrandContentFields niche={niche} topics={form.topics} onChange={updateForm} />
      {(tier === 'studio' || initialForm.voiceSamples.length > 0) && (
        <FormSection title="Voice samples" note="Scripts match their style. The text is never sent.">
          <VoiceSampleFields
            voiceSamples={form.voiceSamples}
            onChange={(voiceSamples) => updateForm({ voiceSamples })}
          />
        </FormSection>
      )}
      <FormSection title="Caption style" note="Every new cut starts with this.">
        <CaptionStyleOptions
          selectedStyle={captionSettings.style}
          onSelect={(style) => updateForm({ captionSettings: { ...captionSettings, style } })}
        />
      </FormSection>
    </Screen>
  );
}

export function EditBrandScreen({ route }: StaticScreenProps<{ brandId: string | null }>): ReactNode {
  const { brandId } = route.params;
  const brand = useAppState(({ brands }) => (brandId === null ? null : brands.get(brandId)));
  return brand === undefined ? null : <BrandEditor key={brandId} brand={brand} />;
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl } });
