import { File } from 'expo-file-system';
import type { UploadRequest, UploadResult } from './SharingServices.ts';

export async function uploadFile({ fileUri, uploadUrl, onProgress, signal }: UploadRequest): Promise<UploadResult> {
  const file = new File(fileUri);
  // A missing file would otherwise look like a lost connection, and be retried forever.
  if (!file.exists) throw new Error('fileUri does not name an existing file');
  try {
    const { status, body } = await file.upload(uploadUrl, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'video/mp4' },
      sessionType: 'background',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        // iOS reports an unknown size as -1.
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0);
      },
    });
    return { status: 'responded', statusCode: status, body };
  } catch {
    // The error is dropped because it quotes the signed URL.
    return { status: 'interrupted' };
  }
}
