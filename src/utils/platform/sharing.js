import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

/** @typedef {(text: string) => Promise<'copied' | 'offered'>} Send */

/** @type {Send} */
export async function copyText(text) {
  Clipboard.setString(text);
  return 'copied';
}

/** @type {Send} */
export const shareText = (text) => Share.share({ message: text }).then(() => 'offered');
