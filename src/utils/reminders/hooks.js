import { useEffect } from 'react';
import { useService, useServices, useStore } from '../core/hooks/services';
import { hasNotifications } from '../platform/notifications';
import { createReminders } from './service';

/** @typedef {import('./rules/settings').ReminderSettings} ReminderSettings */

export function useReminderActions() {
  const { settings, changeSettings, get } = useServices();
  /** @param {Partial<ReminderSettings>} changed */
  const change = (changed) => changeSettings({ reminders: { ...settings.get().reminders, ...changed } });
  return {
    change,
    /** @type {(kind: import('./rules/settings').Kind, isOn: boolean) => void} */
    turn(kind, isOn) {
      const others = settings.get().reminders.on.filter((each) => each !== kind);
      if (hasNotifications && isOn && others.length === 0) get(createReminders).askPermission();
      change({ on: isOn ? [...others, kind] : others });
    },
  };
}

/** Only on a phone. */
export function useReminderProblem() {
  const { problem, refresh, solve } = useService(createReminders);
  useEffect(() => void refresh(), [refresh]);
  return { problem: useStore(problem), solve };
}
