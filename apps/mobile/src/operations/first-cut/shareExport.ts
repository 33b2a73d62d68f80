import type { Services } from '../../device/Services.ts';
import type { CutExport } from '../../domain/cut.ts';

export async function saveExportToPhotos(
  { permissions, photoLibrary, files }: Services,
  cutExport: CutExport,
): Promise<'saved' | 'denied'> {
  if ((await permissions.requestPermission('photoLibrary')) !== 'granted') return 'denied';
  await photoLibrary.saveVideo(files.getUri(cutExport.videoPath));
  return 'saved';
}

/** The platforms' share extensions ignore text that comes with a video, so `caption` goes to the clipboard. */
export async function shareExport(
  { clipboard, shareSheet, files }: Services,
  cutExport: CutExport,
  caption: string,
): Promise<void> {
  await clipboard.copyText(caption);
  await shareSheet.shareFile(files.getUri(cutExport.videoPath));
}
