/** @type {import('./sharing').Send} */
export const copyText = (text) => navigator.clipboard.writeText(text).then(() => 'copied');

/** @type {import('./sharing').Send} Many desktop browsers have no share sheet. There the text is copied instead. */
export async function shareText(text) {
  if (!navigator.share) return copyText(text);
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
