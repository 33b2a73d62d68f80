import { exportAccountRoute } from '@creator/contracts/accountApi';
import type { FilePath } from '../../domain/filePath.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import {
  COLLECTION_SCHEMAS,
  VALUE_SCHEMAS,
  type AppState,
  type CollectionName,
  type ValueName,
} from '../../store/storeSchema.ts';
import { sendWithSession } from '../account/sendWithSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';

export const DATA_EXPORT_DIRECTORY = 'cache/data-export';

function selectLibrary(state: AppState): Record<string, unknown> {
  const collectionNames = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
  const valueNames = Object.keys(VALUE_SCHEMAS) as ValueName[];
  return {
    ...Object.fromEntries(valueNames.map((name) => [name, state[name]])),
    ...Object.fromEntries(collectionNames.map((name) => [name, [...state[name].values()]])),
  };
}

/** Shares the library and the account's server data as one JSON file. It asks before leaving the server data out. */
export async function exportData(runtime: AppRuntime): Promise<void> {
  const { api, store } = runtime;
  const { clock, dialogs, files, shareSheet } = runtime.services;
  const result =
    store.getState().account && (await sendWithSession(runtime, () => api.sendRequest(exportAccountRoute, {})));
  const serverData = result?.status === 'succeeded' ? result.data : null;
  if (result && !serverData) {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Export only your library?',
      message: 'Your account’s data didn’t load. It needs you online and signed in.',
      confirmLabel: 'Export library',
    });
    if (!isConfirmed) return;
  }

  const now = clock.getCurrentTime();
  const contents = {
    exportedAt: now.toISOString(),
    library: selectLibrary(store.getState()),
    unreadableEntries: store.readUnreadableEntries(),
    serverData,
  };
  const path: FilePath = `${DATA_EXPORT_DIRECTORY}/creator-content-pipeline-${getLocalDate(now)}.json`;
  files.deletePath(DATA_EXPORT_DIRECTORY);
  await files.writeText(path, JSON.stringify(contents, null, 2));
  await shareSheet.shareFile(files.getUri(path));
}
