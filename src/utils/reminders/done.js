import { addDays, dayKey } from '../core/rules/dayKeys';
import { deedsOn, isDone } from '../deeds/rules/deeds';
import { DEEDS, readDeedRecords } from '../deeds/sql';
import { HIFZ, readProgress } from '../hifz/sql/pages';
import { onDay, portionOf } from '../khatmah/rules/plan';
import { KHATMAH, readLatest } from '../khatmah/sql';
import { adhkarDoneUntil } from '../library/adhkarDone';
import { DHIKR_COUNTS } from '../library/sql/dhikrCounts';
import { getSurah, pageOf } from '../quran/rules/quran';
import { recentPlaces } from '../quran/rules/readingPlace';
import { KAHF } from './rules/kinds';
import { deviceClock } from './rules/schedule';

/** @typedef {import('../services').Services} Services */
/**
 * @typedef {object} Task
 * @property {string} [topic] Of the user's database. Without one, it follows the reading place.
 * @property {(services: Services) => Promise<number>} doneUntil It needs no reminder before that moment.
 */

/** Friday's night begins on Thursday evening, so a reading from six o'clock counts for the next day. */
const EVE_MS = 6 * 3_600_000;

const endOf = (/** @type {string} */ day) => deviceClock(addDays(day, 1), 0);

/** @type {Partial<Record<import('./rules/settings').Kind, Task>>} The kinds whose task the app can see done. */
export const TASKS = {
  morning: { topic: DHIKR_COUNTS, doneUntil: (services) => adhkarDoneUntil(services, 'morning') },
  evening: { topic: DHIKR_COUNTS, doneUntil: (services) => adhkarDoneUntil(services, 'evening') },
  portion: {
    topic: KHATMAH,
    async doneUntil({ user, now }) {
      const khatmah = await user.read(readLatest);
      if (!khatmah || khatmah.closedOn) return Infinity;
      const { left, day } = portionOf(onDay(khatmah, dayKey(now())));
      return left === 0 ? endOf(day) : 0;
    },
  },
  revision: {
    topic: HIFZ,
    async doneUntil({ user, now, settings }) {
      const today = dayKey(now());
      const progress = await user.read((db) => readProgress(db, settings.get().hifz, today));
      if (!progress) return Infinity;
      return progress.isDone ? endOf(today) : 0;
    },
  },
  kahf: {
    async doneUntil({ place }) {
      const lastPage = pageOf({ surah: KAHF, ayah: getSurah(KAHF).ayahCount });
      const read = recentPlaces(place.get()).find((at) => !at.brief && [0, 1].includes(pageOf(at) - lastPage));
      return read ? endOf(dayKey(new Date(read.updatedAt + EVE_MS))) : 0;
    },
  },
  accounting: {
    topic: DEEDS,
    async doneUntil({ user, now, settings }) {
      const today = dayKey(now());
      const records = await user.read((db) => readDeedRecords(db, today, today, today));
      const deeds = deedsOn(records, today, settings.get().hijriOffset);
      return deeds.length > 0 && deeds.every(isDone) ? endOf(today) : 0;
    },
  },
};
