import { hash } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate.ts';

it('has the SHA-256 fingerprint of Apple Root CA - G3', () => {
  expect(hash('sha256', APPLE_ROOT_CERTIFICATE)).toBe(
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
});
