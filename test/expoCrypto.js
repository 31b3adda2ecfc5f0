import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');
