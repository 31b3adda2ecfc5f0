import { useEffect, useRef, useState } from 'react';
import { createStore } from '../core/store';

export { Text as Span } from 'react-native';

const LONG_PRESS_MS = 500;
const STILL_PX = 10;

/** @type {typeof import('./spans').SpanButton} React Native for Web would draw a `button`, which cannot wrap. */
export function SpanButton({ onPress, onLongPress, accessibilityHint: _, style, ...props }) {
  const [isPressed, setPressed] = useState(false);
  const press = useRef({ timer: 0, x: 0, y: 0, wasHeld: false });
  function release() {
    clearTimeout(press.current.timer);
    setPressed(false);
  }
  function hold() {
    press.current.wasHeld = true;
    setPressed(false);
    onLongPress();
  }
  useEffect(() => () => clearTimeout(press.current.timer), []);
  const rest = /** @type {{}} */ (props);
  return (
    <span
      role="button"
      tabIndex={0}
      {...rest}
      style={{ .../** @type {object} */ (style), cursor: 'pointer', opacity: isPressed ? 0.6 : 1, ...UNSELECTABLE }}
      onPointerDown={({ button, clientX: x, clientY: y }) => {
        if (button !== 0) return;
        clearTimeout(press.current.timer);
        press.current = { timer: window.setTimeout(hold, LONG_PRESS_MS), x, y, wasHeld: false };
        setPressed(true);
      }}
      onPointerMove={({ clientX, clientY }) =>
        isPressed && Math.hypot(clientX - press.current.x, clientY - press.current.y) > STILL_PX && release()
      }
      onPointerUp={release}
      onPointerLeave={release}
      onPointerCancel={release}
      // A browser would follow the lifted finger with a click on whatever the long press has opened.
      onTouchEnd={(event) => press.current.wasHeld && event.cancelable && event.preventDefault()}
      onClick={(event) => {
        if (!press.current.wasHeld || event.detail === 0) onPress(/** @type {any} */ (event));
      }}
      onKeyDown={(event) => event.key === ' ' && event.preventDefault()}
      onKeyUp={(event) => event.key === ' ' && onPress()}
      onKeyPress={(event) => {
        if (event.key !== 'Enter') return;
        event.preventDefault();
        if (!event.repeat) onPress();
      }}
    />
  );
}

const UNSELECTABLE = /** @type {const} */ ({ userSelect: 'none', WebkitUserSelect: 'none' });

/** @type {typeof import('./spans').createSpanRuler} */
export function createSpanRuler() {
  /** @type {Map<string, HTMLElement | null>} */
  const texts = new Map();
  const changes = createStore(0);
  return {
    subscribe: changes.subscribe,
    measure(key) {
      const text = texts.get(key);
      const whole = text?.getBoundingClientRect();
      if (!text || !whole?.height) return undefined;
      const lines = Math.round(whole.height / parseFloat(getComputedStyle(text).lineHeight));
      const shareAt = (/** @type {number} */ y) => Math.round(((y - whole.top) / whole.height) * lines) / lines;
      return [...text.children].map((span) => {
        const { top, bottom } = span.getBoundingClientRect();
        return { top: shareAt(top), bottom: shareAt(bottom) };
      });
    },
    textProps: (key) => ({
      ref: (/** @type {HTMLElement | null} */ text) => void texts.set(key, text),
      onLayout: () => changes.set(0),
    }),
  };
}
