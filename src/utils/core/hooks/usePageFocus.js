import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { enterPage, keepFocus } from '../../platform/focus';

/** Refs for a page and its heading. A screen reader and the keyboard follow the page when it comes to the front. */
export function usePageFocus() {
  const navigation = use(NavigationContext);
  const page = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  const heading = useRef(/** @type {import('react-native').TextInstance | null} */ (null));
  useEffect(() => keepFocus(page.current), []);
  useEffect(() => {
    const enter = () => page.current && enterPage(page.current, heading.current);
    if (navigation?.isFocused()) enter();
    return navigation?.addListener('focus', enter);
  }, [navigation]);
  return { page, heading };
}
