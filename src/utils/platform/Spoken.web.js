import { cloneElement } from 'react';

/** @type {import('react').CSSProperties} */
const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0, userSelect: 'none' };

/** @type {typeof import('./Spoken').Spoken} Browsers ignore the label of an element that has no role. */
export const Spoken = ({ as, children }) => (
  <>
    {as ? cloneElement(children, { 'aria-hidden': true }) : children}
    {as ? <span style={UNSEEN}>{as}</span> : null}
  </>
);
