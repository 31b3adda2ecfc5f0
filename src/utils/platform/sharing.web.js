/** @type {typeof import('./sharing').copyText} */
export const copyText = (text) => navigator.clipboard.writeText(text);

/**
 * Many desktop browsers have no share sheet. There the text is copied instead.
 * @type {typeof import('./sharing').shareText}
 */
export async function shareText(text) {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
