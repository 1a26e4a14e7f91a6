import { createHash, randomBytes, randomUUID } from 'node:crypto';

export const cryptoModule = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  CryptoEncoding: { HEX: 'hex', BASE64: 'base64' },
  randomUUID,
  getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
  digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
    createHash(algorithm.replace('-', '')).update(text).digest(encoding),
};
