import { hasNotifications } from '../platform/notifications';
import { createReminders } from './service';

/** @type {import('../services').Feature} The service follows the settings, so an import or a clearing needs no step. */
export const reminders = { resume: ({ get }) => hasNotifications && get(createReminders).refresh() };
