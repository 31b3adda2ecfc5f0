import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { keepFocusIn } from '../platform/access';

/** Refs for a page and its heading. A screen reader and the keyboard follow the page when it comes to the front. */
export function usePageFocus() {
  const navigation = use(NavigationContext);
  const page = useRef(/** @type {import('react-native').View | null} */ (null));
  const heading = useRef(/** @type {import('react-native').Text | null} */ (null));
  useEffect(() => {
    if (!navigation || !page.current) return undefined;
    const focus = keepFocusIn(page.current);
    if (navigation.isFocused()) focus(heading.current);
    return navigation.addListener('focus', () => focus(heading.current));
  }, [navigation]);
  return { page, heading };
}
