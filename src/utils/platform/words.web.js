import { Fragment } from 'react';

/** @type {typeof import('./words').touchProps} */
export const touchProps = (listener) => ({ onPointerDown: listener });

// Without `geometricPrecision`, some systems round each letter's width to whole pixels.
const SHARED = /** @type {const} */ ({
  display: 'contents',
  textRendering: 'geometricPrecision',
  whiteSpace: 'nowrap',
  lineHeight: 1.5,
});

/** @type {typeof import('./words').Words} The library's text costs several times a span, and a page has up to 180. */
export const Words = ({ words, type }) => (
  <div style={{ ...SHARED, ...type }}>
    {words.map(({ text, color, onTouch, behind }, at) => (
      <Fragment key={at}>
        <span
          onPointerDown={onTouch}
          style={behind ? { color, position: 'relative', zIndex: 0 } : color ? { color } : undefined}
        >
          {behind}
          {text}
        </span>{' '}
      </Fragment>
    ))}
  </div>
);
