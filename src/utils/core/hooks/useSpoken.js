import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { speakAlert, speakChange } from '../../platform/access';

// On Android, only a View knows `aria-live`.
const LIVE = /** @type {const} */ ({ accessibilityLiveRegion: 'polite' });
const ALERT = /** @type {const} */ ({ role: 'alert' });

/**
 * Props for an element, such as a counter, whose changes a screen reader says.
 * @param {string} message What the element says now.
 */
export function useLive(message) {
  const navigation = use(NavigationContext);
  const said = useRef(message);
  useEffect(() => {
    if (said.current !== message && (navigation?.isFocused() ?? true)) speakChange(message);
    said.current = message;
  }, [message, navigation]);
  return LIVE;
}

/**
 * Props for an element, such as an error or a result, that a screen reader says as soon as it appears.
 * @param {string} message
 */
export function useAlert(message) {
  useSpokenOnPhones(message);
  return ALERT;
}

/** @param {string} message What a browser says by itself, for its role. */
export function useSpokenOnPhones(message) {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (navigation?.isFocused() ?? true) speakAlert(message);
  }, [message, navigation]);
}
