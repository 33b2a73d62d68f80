import type { IdeaAction } from '../../domain/selectNextAction.ts';
import type { AppRuntime } from '../AppRuntime.ts';

/** Stops offering the action. The idea is offered again when it reaches another step. */
export function dismissAction({ store }: Pick<AppRuntime, 'store'>, { idea, dismissalKeys }: IdeaAction): void {
  store.updateRecord('brands', idea.brandId, (brand) => {
    brand.dismissedActionKeys = [...new Set([...brand.dismissedActionKeys, ...dismissalKeys])];
  });
}

export function restoreAction({ store }: Pick<AppRuntime, 'store'>, { idea, dismissalKeys }: IdeaAction): void {
  store.updateRecord('brands', idea.brandId, (brand) => {
    brand.dismissedActionKeys = brand.dismissedActionKeys.filter((key) => !dismissalKeys.includes(key));
  });
}
