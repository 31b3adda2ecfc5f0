import { config } from '../platform/config';

export const hasBackend = () => Boolean(config.backendUrl);

/** @param {string} path */
export const onBackend = (path) => `${config.backendUrl?.replace(/\/+$/, '') ?? ''}${path}`;

/**
 * Where a catalog's address leads. Call it at the moment of use, so that stored tracks outlive a move of the backend.
 * @param {string} url
 */
export const mediaAddress = (url) => (url.startsWith('/media/') ? onBackend(url) : url);
