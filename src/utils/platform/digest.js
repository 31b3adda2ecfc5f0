import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** @param {string} text */
export const sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
