/** @typedef {import('../../prayer/rules/settings.js').PrayerName} PrayerName */

/**
 * The after-prayer adhkar whose count depends on the prayer. They are model-labelled from each one's note in the book,
 * and a test holds them to its words. After any other prayer, one is said `otherwise` times.
 * @type {Record<string, { prayers: PrayerName[], otherwise: number }>}
 */
export const BY_PRAYER = {
  'dhikr:after-prayer:70': { prayers: ['fajr', 'maghrib'], otherwise: 1 },
  'dhikr:after-prayer:72': { prayers: ['fajr', 'maghrib'], otherwise: 0 },
  'dhikr:after-prayer:73': { prayers: ['fajr'], otherwise: 0 },
};

/**
 * A chapter as it is said after a prayer. Where the prayer is not known, it is whole.
 * @template {{ id: string, repeat: number | null }} Item
 * @param {Item[]} items
 * @param {PrayerName} [prayer]
 * @returns {Item[]}
 */
export const saidAfter = (items, prayer) =>
  items.flatMap((item) => {
    const rule = BY_PRAYER[item.id];
    if (!prayer || !rule || rule.prayers.includes(prayer)) return item;
    return rule.otherwise > 0 ? { ...item, repeat: rule.otherwise } : [];
  });
