import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const deriveKey = (dataKey: Buffer, purpose: string): KeyObject =>
  createSecretKey(Buffer.from(hkdfSync('sha256', dataKey, '', purpose, 32)));

/** Encrypts personal data under DATA_KEY. A sealed value is nonce, ciphertext, then tag. */
export class Vault {
  private readonly sealingKey: KeyObject;
  private readonly hashingKey: KeyObject;

  constructor(dataKey: Buffer) {
    this.sealingKey = deriveKey(dataKey, 'townbell sealing');
    this.hashingKey = deriveKey(dataKey, 'townbell hashing');
  }

  seal(plain: string | Buffer): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealingKey, nonce);
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  }

  openBytes(sealed: Buffer): Buffer {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.sealingKey,
      sealed.subarray(0, NONCE_BYTES),
    );
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    // With GCM this adds no bytes. It throws if the value has been altered.
    decipher.final();
    return plain;
  }

  open(sealed: Buffer): string {
    return this.openBytes(sealed).toString();
  }

  /** A keyed hash: equal values can be found, but nobody without the key can test a guess. */
  fingerprint(value: string): Buffer {
    return createHmac('sha256', this.hashingKey).update(value).digest();
  }
}
