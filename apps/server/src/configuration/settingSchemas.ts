import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL');

export const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const secretKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === 32, 'expected 32 bytes in base64, as from `openssl rand -base64 32`');

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

/** The text of a `.p8` file. Line breaks may be written as `\n`. */
export const privateKeySchema = z
  .string()
  .overwrite((text) => text.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'expected a PEM private key')
  .transform((pem) => createPrivateKey(pem));

/** Addresses or CIDR ranges, separated by commas or spaces; or `none`. */
export const trustedProxiesSchema = z
  .string()
  .transform((text) => (text.toLowerCase() === 'none' ? [] : text.split(/[\s,]+/).filter((entry) => entry !== '')))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected addresses, CIDR ranges or "none"')));
