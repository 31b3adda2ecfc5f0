import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

// The picker's own folder, so that one deletion covers both what came in and what went out.
const copies = () => new Directory(Paths.cache, 'DocumentPicker');

/** Another app may read a shared file late, so it stays until the next one, or until the user clears all data. */
export function deleteDocumentCopies() {
  if (copies().exists) copies().delete();
}

/**
 * @param {{ name: string, text: string, type?: string }} document
 * @returns {Promise<'saved' | 'dismissed' | 'offered'>} Android does not say whether the file was sent.
 */
export async function saveDocument({ name, text, type = 'application/json' }) {
  deleteDocumentCopies();
  const file = new File(copies(), name);
  file.create({ intermediates: true });
  file.write(text);
  // expo-sharing does not pass on what iOS reports, and React Native's own sharing takes no file on Android.
  if (Platform.OS === 'ios')
    return (await Share.share({ url: file.uri })).action === Share.sharedAction ? 'saved' : 'dismissed';
  await shareAsync(file.uri, { mimeType: type });
  return 'offered';
}

/** @returns {Promise<{ size: number, text: () => Promise<string> } | null>} null if the user chose none. */
export async function pickDocument() {
  deleteDocumentCopies();
  // Messengers and drives label JSON in many ways, so every type is offered.
  const { assets } = await getDocumentAsync();
  return assets && new File(assets[0].uri);
}
