/** @type {typeof import('./words').touchProps} */
export const touchProps = (listener) => ({ onPointerDown: listener });

// Without this, some systems round each letter's width to whole pixels.
const EXACT = /** @type {const} */ ({ textRendering: 'geometricPrecision', whiteSpace: 'pre', lineHeight: 1.5 });

/** @type {typeof import('./words').Word} The library's text costs several times a span, and a page has up to 180. */
export const Word = ({ text, style, onTouch }) => (
  <>
    <span onPointerDown={onTouch} style={{ ...EXACT, ...style }}>
      {text}
    </span>{' '}
  </>
);
