import { wordsKey } from '../../core/rules/note.js';
import { PRAYERS } from '../../prayer/rules/settings.js';

/** The deeds that the app offers, by the key that is stored with each. */
export const SUGGESTED_TITLES = {
  fajr: 'صلاة الفجر',
  dhuhr: 'صلاة الظهر',
  asr: 'صلاة العصر',
  maghrib: 'صلاة المغرب',
  isha: 'صلاة العشاء',
  morningAdhkar: 'أذكار الصباح',
  eveningAdhkar: 'أذكار المساء',
  witr: 'صلاة الوتر',
  portion: 'ورد الختمة',
  fast: 'صيام التطوع',
};

/** @typedef {keyof typeof SUGGESTED_TITLES} Suggestion */

/** @type {Suggestion[][]} What one tap adds. */
const OFFERS = [[...PRAYERS], ['morningAdhkar'], ['eveningAdhkar'], ['witr'], ['portion'], ['fast']];

/** Monday and Thursday. */
export const USUAL_FAST_DAYS = 0b10010;

// The fast is not due on some days, so a new name that made a deed the fast would change its past.
const BY_TITLE = new Map(
  OFFERS.flat()
    .filter((key) => key !== 'fast')
    .map((key) => [wordsKey(SUGGESTED_TITLES[key]), key]),
);

/**
 * A deed that the user named as a suggestion is named is that suggestion, unless another deed already is.
 * @template {Record<string, any>} Named
 * @param {Named[]} deeds
 * @returns {(Named & { suggestion: Suggestion | null })[]}
 */
export function linkByTitle(deeds) {
  const taken = new Set(deeds.map(({ suggestion }) => suggestion));
  return deeds.map((deed) => {
    const named = deed.suggestion ? null : BY_TITLE.get(wordsKey(deed.title));
    const suggestion = named && !taken.has(named) ? named : (deed.suggestion ?? null);
    taken.add(suggestion);
    return { ...deed, suggestion };
  });
}

/** @param {{ suggestion: Suggestion | null }[]} active The deeds that are not archived. */
export const offersLeft = (active) =>
  OFFERS.map((keys) => keys.filter((key) => !active.some(({ suggestion }) => suggestion === key))).filter(
    (keys) => keys.length > 0,
  );
