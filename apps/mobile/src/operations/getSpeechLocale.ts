import type { AppRuntime } from './AppRuntime.ts';

/** The language that new memos are transcribed in, as a BCP 47 tag. */
export function getSpeechLocale({ store, services }: Pick<AppRuntime, 'store' | 'services'>): string {
  return store.getState().preferences.speechLocale ?? services.getDeviceLocale();
}
