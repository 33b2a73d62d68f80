import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Apple Root CA - G3, which Apple publishes at apple.com/certificateauthority. It expires in 2039. */
export const APPLE_ROOT_CERTIFICATE = new X509Certificate(readFileSync(new URL('AppleRootCA-G3.pem', import.meta.url)))
  .raw;
