import dayjs from 'dayjs';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';

export const MEDIA_FILE_PATH = '/v1/media/:mediaId/video.mp4';
/** iOS can defer a background upload for hours. */
export const SIGNED_URL_LIFETIME_HOURS = 24;

export type SigningDependencies = Pick<CoreDependencies, 'clock' | 'urlSigningKey' | 'publicUrl'>;
type MediaPermission = 'media-upload' | 'media-download';

export async function signMediaUrl(
  { clock, urlSigningKey, publicUrl }: SigningDependencies,
  mediaId: string,
  permission: MediaPermission,
): Promise<string> {
  const signature = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(mediaId)
    .setAudience(permission)
    .setExpirationTime(dayjs(clock.getCurrentTime()).add(SIGNED_URL_LIFETIME_HOURS, 'hour').unix())
    .sign(urlSigningKey);
  return `${publicUrl}${MEDIA_FILE_PATH.replace(':mediaId', mediaId)}?signature=${signature}`;
}

/** Refuses with `notFound`, because the app takes `unauthorized` to mean that its session has ended. */
export async function verifyMediaSignature(
  { clock, urlSigningKey }: SigningDependencies,
  { mediaId, signature }: { mediaId: string; signature: string },
  permission: MediaPermission,
): Promise<void> {
  try {
    await jwtVerify(signature, urlSigningKey, {
      algorithms: ['HS256'],
      subject: mediaId,
      audience: permission,
      currentDate: clock.getCurrentTime(),
    });
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('notFound', `signature is invalid or expired (${error.code})`);
  }
}
