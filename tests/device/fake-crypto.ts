import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Node's AES-GCM behind expo-crypto's interface. A sealed value is nonce, ciphertext, then tag.

export { randomUUID } from 'node:crypto';

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

/** As strict about bytes as Android is. */
export const AESSealedData = { fromCombined: (bytes) => bytes.subarray() };

export async function aesEncryptAsync(bytes, key) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  const sealed = Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => (encoding ? sealed.toString(encoding) : sealed) };
}

export async function aesDecryptAsync(sealed, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
  decipher.setAuthTag(sealed.subarray(-16));
  return Uint8Array.from(
    Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]),
  );
}
