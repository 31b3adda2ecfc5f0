import { hasBackend } from '../../core/backend';
import { createUpdates } from './service';

/** @type {import('../../services').Feature} */
export const packs = { resume: ({ get }) => hasBackend() && get(createUpdates).start() };
