import { useEffect } from 'react';
import { useServices, useStore } from '../core/hooks/services';
import { logged } from '../core/log';

/**
 * The Qur'an for screen readers, which garble the King Fahd encoding. One read serves the whole app. Until it has
 * come, or if it fails, there is nothing, and the displayed text is spoken instead.
 * @param {boolean} [isWanted] False puts the read off, while something more urgent is drawn.
 */
export function usePlainText(isWanted = true) {
  const { quran } = useServices();
  useEffect(() => {
    if (isWanted) quran.loadPlainText().catch(logged('read the plain text'));
  }, [quran, isWanted]);
  return useStore(quran.plainText) ?? undefined;
}
