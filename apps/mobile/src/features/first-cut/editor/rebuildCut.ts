import { StackActions } from '@react-navigation/native';
import type { AppRuntime } from '../../../operations/AppRuntime.ts';
import { requireWritableBrand } from '../../../operations/brands/requireWritableBrand.ts';
import { getOriginalTakeId, type IdeaCut } from '../../../operations/first-cut/findCut.ts';

/** After a confirmation, replaces the editing screens with the processing of the cut's original take. */
export async function rebuildCut(runtime: AppRuntime, { idea, cut }: IdeaCut): Promise<void> {
  const { services, navigation } = runtime;
  if (!(await requireWritableBrand(runtime, idea.brandId))) return;
  const isConfirmed = await services.dialogs.confirmAction({
    title: 'Make this First Cut again?',
    message: 'Your changes to this cut are reset. Your take and your exports stay.',
    confirmLabel: 'Make it again',
  });
  if (!isConfirmed) return;
  const takeId = getOriginalTakeId({ idea, cut });
  navigation.dispatch(StackActions.popTo('FirstCut', { ideaId: idea.id, cutId: cut.id }));
  navigation.dispatch(StackActions.replace('FirstCutProcessing', { ideaId: idea.id, takeId }));
}
