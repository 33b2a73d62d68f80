import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { DeletionScreen, describeServerRecords } from '../../components/DeletionScreen.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { formatCount } from '../../domain/formatCount.ts';
import type { DeletionOutcome } from '../../operations/account/serverRecords.ts';
import { deleteBrand, selectBrandRecords } from '../../operations/brands/deleteBrand.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

export function DeleteBrandScreen({ route }: StaticScreenProps<{ brandId: string }>): ReactNode {
  const { brandId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const state = useAppState((currentState) => currentState);
  const brand = state.brands.get(brandId);
  if (!brand) return null;

  const { ideas, posts, serverRecords } = selectBrandRecords(state, brandId, now);
  const publishedCount = posts.filter((post) => post.state === 'published').length;
  const serverEffects = describeServerRecords(serverRecords);
  const localEffects = [
    ideas.length > 0 && {
      icon: Lightbulb,
      title: formatCount(ideas.length, 'idea'),
      subtitle: 'With every memo, script, take and cut',
    },
    publishedCount > 0 && {
      icon: ChartNoAxesColumn,
      title: 'Its streak and insights',
      subtitle: `From ${formatCount(publishedCount, 'published post')}`,
    },
    { icon: AudioLines, title: 'Its voice and week plan' },
  ].filter((effect) => effect !== false);

  async function deleteAndClose(): Promise<DeletionOutcome> {
    const outcome = await deleteBrand(runtime, brandId);
    if (outcome === 'succeeded') {
      toast.success('Brand deleted');
      navigation.navigate('Brands', undefined, { pop: true });
    }
    return outcome;
  }

  return (
    <DeletionScreen
      title={`Delete ${brand.name}?`}
      message="Published posts stay up, and your other brands don’t change."
      effects={[...localEffects, ...serverEffects]}
      buttonLabel="Delete brand"
      needsConnection={serverEffects.length > 0}
      onDelete={deleteAndClose}
    />
  );
}
