import { CompactEncrypt, compactDecrypt } from 'jose';

/** Encrypts the Apple and platform tokens that the database stores. */
export type SecretCipher = {
  encryptSecret: (plaintext: string) => Promise<string>;
  decryptSecret: (ciphertext: string) => Promise<string>;
};

/** `encryptionKey` has 32 bytes. Ciphertexts are compact JWE strings using AES-256-GCM. */
export function createSecretCipher(encryptionKey: Uint8Array): SecretCipher {
  return {
    encryptSecret: (plaintext) =>
      new CompactEncrypt(new TextEncoder().encode(plaintext))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey),
    decryptSecret: async (ciphertext) => {
      const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
      return new TextDecoder().decode(plaintext);
    },
  };
}
