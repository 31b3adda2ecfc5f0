import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

/** @param {string} text */
export async function copyText(text) {
  Clipboard.setString(text);
}

/**
 * @param {string} text
 * @returns {Promise<'offered' | 'copied'>}
 */
export async function shareText(text) {
  await Share.share({ message: text });
  return 'offered';
}
