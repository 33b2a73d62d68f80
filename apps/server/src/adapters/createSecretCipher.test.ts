import { randomBytes } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { createSecretCipher } from './createSecretCipher.ts';

const { encryptSecret, decryptSecret } = createSecretCipher(randomBytes(32));

it.each(['', 'token', 'jeton-é-🔑'])('decrypts the ciphertext of %j', (plaintext) => {
  expect(decryptSecret(encryptSecret(plaintext))).toBe(plaintext);
});

it('gives the same secret a different ciphertext each time', () => {
  expect(encryptSecret('token')).not.toBe(encryptSecret('token'));
});

it('refuses the ciphertext of another key', () => {
  const ciphertext = createSecretCipher(randomBytes(32)).encryptSecret('token');
  expect(() => decryptSecret(ciphertext)).toThrow('unable to authenticate');
});
