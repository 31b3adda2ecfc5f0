/** @typedef {import('../../../settings/rules/settings.js').Settings} Settings */

/**
 * A file's settings replace the device's, except where it has nothing to say: a setting that its release lacked,
 * prayer settings with no city, and reminders that were never set.
 * @type {(device: Settings, stored: any, restore: (stored: unknown) => Settings) => Settings}
 */
export function joinSettings(device, stored, restore) {
  const file = restore({ ...device, ...stored });
  const hasReminders = JSON.stringify(file.reminders) !== JSON.stringify(restore({}).reminders);
  return {
    ...file,
    prayer: device.prayer.city && !file.prayer.city ? device.prayer : file.prayer,
    reminders: hasReminders ? file.reminders : device.reminders,
  };
}
