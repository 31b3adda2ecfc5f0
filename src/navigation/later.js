import * as screens from './laterScreens';

/** A phone maps its bytecode from disk, so there is nothing to fetch. */
export const fetchScreens = async () => screens;

/** @type {(name: keyof typeof screens) => import('react').ComponentType<any>} */
export const later = (name) => Reflect.get(screens, name);
