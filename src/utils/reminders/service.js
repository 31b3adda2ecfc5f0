import { logged } from '../core/log';
import { createQueue } from '../core/queue';
import { createStore } from '../core/store';
import {
  askExactAlarms,
  askPermission,
  createChannels,
  createScheduler,
  findObstacle,
  openSettings,
  showInFront,
} from '../platform/notifications';
import { watchForeground } from '../platform/system';
import { chosenView } from '../quran/chosenView';
import { TASKS } from './done';
import { deviceClock, schedule } from './rules/schedule';
import { reminderStrings } from './strings';

/** @typedef {import('./rules/settings').Kind} Kind */
/** @typedef {import('../platform/notifications').Obstacle | 'failed'} Problem */

/**
 * Keeps the phone's waiting notifications equal to the schedule.
 * @param {import('../services').Services} services
 */
export function createReminders(services) {
  const { settings, user, place, now } = services;
  const inTurn = createQueue();
  const setWaiting = createScheduler();
  const problem = createStore(/** @type {Problem | null} */ (null));
  /** @type {Partial<Record<Kind, number>>} */
  const doneUntil = {};
  /** @type {Promise<void> | null} */
  let queued = null;
  let isAsking = false;

  const isOn = (/** @type {Kind} */ kind) => settings.get().reminders.on.includes(kind);
  const nameChannels = () => createChannels(reminderStrings(settings.get().digits).groups);
  /** @param {Kind} kind If this cannot be read, a needless reminder is better than none. */
  const readDone = async (kind) => TASKS[kind]?.doneUntil(services).catch(logged('see whether a task is done', 0));

  async function write() {
    const { on } = settings.get().reminders;
    if (on.length === 0) return setWaiting([]).then(() => null);
    for (const kind of on) doneUntil[kind] = await readDone(kind);
    const obstacle = await findObstacle();
    // iOS refuses to schedule without permission.
    if (obstacle && obstacle !== 'inexact') return setWaiting([]).then(() => obstacle);
    await nameChannels();
    const chosen = { ...settings.get(), view: chosenView(services) };
    await setWaiting(schedule({ now: now().getTime(), settings: chosen, doneUntil, clock: deviceClock }));
    return obstacle;
  }

  /** Changes that come while one waits its turn are written with it. */
  const refresh = () =>
    (queued ??= inTurn(async () => {
      queued = null;
      const found = await write().catch(logged('schedule the reminders', /** @type {const} */ ('failed')));
      // The system's own question is on screen, and says enough.
      problem.set(isAsking ? null : found);
    }));

  /** @param {() => Promise<unknown>} request */
  async function ask(request) {
    if (isAsking) return;
    isAsking = true;
    await nameChannels().then(request).catch(logged('ask for notifications'));
    isAsking = false;
    await refresh();
  }

  function describeSettings() {
    const { reminders, prayer, hijriOffset, digits, view, hifz } = settings.get();
    return reminders.on.length > 0 ? JSON.stringify([reminders, prayer, hijriOffset, digits, view, hifz]) : '';
  }
  let described = describeSettings();
  settings.subscribe(() => described !== (described = describeSettings()) && refresh());
  watchForeground((isInFront) => isInFront && refresh());
  for (const kind of /** @type {Kind[]} */ (Object.keys(TASKS))) {
    // Every tap on a dhikr comes here, and only the one that finishes them reschedules.
    const check = async () => isOn(kind) && (await readDone(kind)) !== doneUntil[kind] && refresh();
    const topic = TASKS[kind]?.topic;
    if (topic) user.watch(topic, check);
    else place.subscribe(check);
  }
  showInFront();

  return {
    /** What keeps the reminders that are on from arriving on time. */
    problem,
    refresh,
    askPermission: () => ask(askPermission),
    solve() {
      const found = problem.get();
      if (found === 'refused') return openSettings().catch(logged('open the settings'));
      return found === 'failed' ? refresh() : ask(found === 'inexact' ? askExactAlarms : askPermission);
    },
  };
}
