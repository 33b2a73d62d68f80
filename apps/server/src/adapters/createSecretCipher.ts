import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Encrypts the Apple, platform and review link tokens that the database stores. */
export type SecretCipher = {
  encryptSecret: (plaintext: string) => string;
  decryptSecret: (ciphertext: string) => string;
};

/** `encryptionKey` has 32 bytes. A ciphertext is the nonce, the encrypted bytes and the authentication tag, in base64. */
export function createSecretCipher(encryptionKey: Uint8Array): SecretCipher {
  return {
    encryptSecret: (plaintext) => {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, nonce);
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString('base64');
    },
    decryptSecret: (ciphertext) => {
      const bytes = Buffer.from(ciphertext, 'base64');
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      const decipher = createDecipheriv(ALGORITHM, encryptionKey, nonce, { authTagLength: TAG_BYTE_COUNT });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
      const encryptedBytes = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]).toString();
    },
  };
}
