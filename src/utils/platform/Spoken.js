import { cloneElement } from 'react';

/**
 * Gives a Text other words for screen readers. A phone reads only the outermost of nested texts, so wrap that one.
 * @param {{ as: string | undefined, children: import('react').ReactElement<import('react-native').TextProps> }} props
 * @returns {import('react').ReactNode}
 */
export const Spoken = ({ as, children }) => (as ? cloneElement(children, { 'aria-label': as }) : children);
