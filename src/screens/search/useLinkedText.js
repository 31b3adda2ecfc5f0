import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { MAX_QUERY_LENGTH } from '../../utils/search/rules/query';

/** Changing the link renders every navigator again, so it waits until the typing is over. */
const IDLE_MS = 800;

/**
 * The text to search for. It is kept in the link, so that it outlasts a reload.
 * @param {string} linked
 */
export function useLinkedText(linked) {
  const navigation = useAppNavigation();
  const [text, setText] = useState(linked);
  const [link, setLink] = useState({ seen: linked, written: linked });
  if (linked !== link.seen) {
    setLink({ seen: linked, written: linked });
    if (linked !== link.written) setText(linked);
  }

  useEffect(() => {
    if (text === linked || text.length > MAX_QUERY_LENGTH) return undefined;
    const timer = setTimeout(() => {
      setLink((last) => ({ ...last, written: text }));
      navigation.setParams({ q: text || undefined });
    }, IDLE_MS);
    return () => clearTimeout(timer);
  }, [navigation, text, linked]);

  return { text, asked: text.trim(), setText };
}
