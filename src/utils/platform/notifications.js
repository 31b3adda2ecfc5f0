// The library's index starts its push token registration, so each part is imported from its own file.
import { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
import { getAllScheduledNotificationsAsync } from 'expo-notifications/build/getAllScheduledNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Linking, Platform } from 'react-native';
import { localDate } from '../core/rules/dayKeys';

/** @typedef {import('../reminders/rules/schedule').Reminder} Reminder */
/** @typedef {'unasked' | 'refused' | 'inexact'} Obstacle With `inexact`, Android may deliver up to an hour late. */

export const hasNotifications = /** @type {boolean} */ (true);

/** @returns {Promise<Obstacle | null>} */
export async function findObstacle() {
  // On Android, `granted` stays true when notifications are switched off in the settings.
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'unasked' : 'refused';
  return (await getExactAlarmPermissionsAsync()).granted ? null : 'inexact';
}

export const askPermission = () => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });

/** Opens Android's page for it, and resolves on return. */
export const askExactAlarms = () => requestExactAlarmPermissionsAsync();

export const openSettings = () => Linking.openSettings();

/** @param {Record<Reminder['channel'], string>} names Android lets the user choose a sound for each. */
export async function createChannels(names) {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(names))
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH, showBadge: false });
}

/** Without a handler, a reminder that falls due while the app is open is dropped. */
export function showInFront() {
  const behaviour = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
  setNotificationHandler({ handleNotification: async () => behaviour });
}

/**
 * On iOS, a date with no zone follows the phone into another. Android's triggers are all fixed moments.
 * @type {(reminder: Reminder) => import('expo-notifications').SchedulableNotificationTriggerInput}
 */
function triggerOf({ at, byClock, channel }) {
  const date = new Date(at);
  return byClock && Platform.OS === 'ios'
    ? {
        type: SchedulableTriggerInputTypes.CALENDAR,
        ...localDate(date),
        hour: date.getHours(),
        minute: date.getMinutes(),
      }
    : { type: SchedulableTriggerInputTypes.DATE, date, channelId: channel };
}

/** Gives the function that makes the phone's waiting notifications equal to a list. */
export function createScheduler() {
  /**
   * Android drops an app's alarms when it is force-stopped, though the library still lists them, and an alarm that was
   * set as inexact stays so. So there they are all set again once in each launch, and when that permission changes.
   * @type {boolean | undefined}
   */
  let wereSetExactly;

  /** @param {Reminder[]} reminders Only those that differ from what waits are written. */
  return async function setWaiting(reminders) {
    const waiting = new Map(
      (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => [identifier, content.data?.source]),
    );
    const isExact = (await getExactAlarmPermissionsAsync()).granted;
    const areSet = Platform.OS === 'ios' || wereSetExactly === isExact;
    // These go first, so that the count never passes iOS's limit.
    const unwanted = [...waiting.keys()].filter((id) => !reminders.some((reminder) => reminder.id === id));
    await Promise.all(unwanted.map((id) => cancelScheduledNotificationAsync(id)));
    const writes = reminders.flatMap((reminder) => {
      const { id, title, body, link } = reminder;
      const source = JSON.stringify(reminder);
      if (areSet && waiting.get(id) === source) return [];
      const content = { title, body, sound: true, data: { link, source } };
      return scheduleNotificationAsync({ identifier: id, content, trigger: triggerOf(reminder) });
    });
    // All must end before the next caller reads what waits, even if one fails.
    await Promise.allSettled(writes);
    await Promise.all(writes);
    wereSetExactly = isExact;
  };
}

/** @returns {string | undefined} The link of a reminder that was tapped, once. */
export function takeTappedLink() {
  const link = getLastNotificationResponse()?.notification.request.content.data?.link;
  if (typeof link !== 'string') return undefined;
  clearLastNotificationResponse();
  return link;
}

/** @param {() => void} listener */
export function watchTaps(listener) {
  const subscription = addNotificationResponseReceivedListener(listener);
  return () => subscription.remove();
}
