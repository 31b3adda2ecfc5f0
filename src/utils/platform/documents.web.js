import { getDocumentAsync } from 'expo-document-picker';

/** The app keeps no copy of what a browser saves or opens. */
export function deleteDocumentCopies() {}

/** @type {typeof import('./documents').saveDocument} */
export async function saveDocument({ name, text, type = 'application/json' }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return 'saved';
}

/** @type {typeof import('./documents').pickDocument} */
export const pickDocument = async () => (await getDocumentAsync({ base64: false })).assets?.[0].file ?? null;
