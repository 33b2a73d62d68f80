import type { TextPromptOptions } from '../../device/system/SystemServices.ts';
import type { Series } from '../../domain/brand.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { AppRuntime } from '../../operations/AppRuntime.ts';
import { deleteSeries, ensureSeries, findSeriesByName, renameSeries } from '../../operations/ideas/series.ts';

const MAX_NAME_LENGTH = 40;

function findNameProblem(runtime: AppRuntime, name: string, renamedSeries?: Series): string | null {
  if (name.length > MAX_NAME_LENGTH) return `Keep the name to ${MAX_NAME_LENGTH} characters.`;
  const existingSeries = findSeriesByName(runtime, name);
  return renamedSeries && existingSeries && existingSeries.id !== renamedSeries.id
    ? 'Another series has that name.'
    : null;
}

/** Asks again with the same text while the name is refused. Resolves to null on Cancel or an empty name. */
async function promptForName(
  runtime: AppRuntime,
  options: TextPromptOptions,
  renamedSeries?: Series,
): Promise<string | null> {
  const name = sanitizeText((await runtime.services.dialogs.promptForText(options)) ?? '');
  if (name === '') return null;
  const message = findNameProblem(runtime, name, renamedSeries);
  return message === null ? name : promptForName(runtime, { ...options, message, defaultText: name }, renamedSeries);
}

/** Resolves to the id of the series that the user named, or to null on Cancel. */
export async function promptForNewSeries(runtime: AppRuntime): Promise<string | null> {
  const name = await promptForName(runtime, {
    title: 'New series',
    message: 'Name a theme you keep coming back to.',
    confirmLabel: 'Create',
  });
  return name === null ? null : ensureSeries(runtime, name);
}

async function promptForRename(runtime: AppRuntime, series: Series): Promise<void> {
  const options = { title: 'Rename series', confirmLabel: 'Rename', defaultText: series.name };
  const name = await promptForName(runtime, options, series);
  if (name !== null) renameSeries(runtime, series.id, name);
}

async function confirmDeletion(runtime: AppRuntime, series: Series): Promise<void> {
  const isConfirmed = await runtime.services.dialogs.confirmAction({
    title: `Delete “${series.name}”?`,
    message: 'Its ideas stay in your library.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) deleteSeries(runtime, series.id);
}

export async function showSeriesMenu(runtime: AppRuntime, series: Series): Promise<void> {
  const menuItems = [
    { label: 'Rename', onSelect: promptForRename },
    { label: 'Delete series', isDestructive: true, onSelect: confirmDeletion },
  ];
  const menuItem = await runtime.services.dialogs.chooseMenuItem(menuItems, series.name);
  await menuItem?.onSelect(runtime, series);
}
