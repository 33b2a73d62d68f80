import type { AppRuntime } from '../../operations/AppRuntime.ts';
import { getSpeechLocale } from '../../operations/getSpeechLocale.ts';

/** Installs the model for the user's language ahead of the first memo. It never rejects: Capture offers it again. */
export async function downloadSpeechModel(runtime: Pick<AppRuntime, 'store' | 'services'>): Promise<void> {
  const { speechTranscriber, errorReporter } = runtime.services;
  const locale = getSpeechLocale(runtime);
  try {
    const status = await speechTranscriber.getSpeechModelStatus(locale);
    if (status === 'downloadable') await speechTranscriber.installSpeechModel(locale);
  } catch (error) {
    if (runtime.store.getState().isOnline) errorReporter.reportError(error);
  }
}
