import { StackActions } from '@react-navigation/native';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { findCurrentExport } from '../first-cut/exportCut.ts';
import type { IdeaCut } from '../first-cut/findCut.ts';
import { enqueueLinkCreation } from './createReviewLink.ts';

/** Call it from the review sheet. A cut without a current export is exported first, and the sheet then opens again. */
export async function startLinkCreation(runtime: AppRuntime, { idea, cut }: IdeaCut): Promise<void> {
  if (!(await requireTier(runtime, 'studio', 'reviewLinks'))) return;
  const reference = { ideaId: idea.id, cutId: cut.id };
  const cutExport = findCurrentExport(runtime.services, cut);
  if (cutExport) enqueueLinkCreation(runtime, { ...reference, cutExportId: cutExport.id });
  else runtime.navigation.dispatch(StackActions.replace('CutExport', { ...reference, destination: 'review' }));
}
