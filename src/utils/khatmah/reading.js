import { Dimensions } from 'react-native';
import { logged } from '../core/log';
import { dayKey } from '../core/rules/dayKeys';
import { watchForeground } from '../platform/system';
import { isFinished, LAST_PAGE, moveTo, onDay, portionOf } from './rules/plan';
import { createKhatmah } from './service';

/** @typedef {import('./rules/plan').Khatmah} Khatmah */
/** @typedef {import('./rules/plan').Pages} Pages */

/** Less than this is a glance, even for the fastest reader. The first two pages are short. */
const secondsFor = (/** @type {number} */ page) => (page <= 2 ? 4 : 10);
/** A portion's last page is not turned, so it counts after this long, or on leaving. */
const SECONDS_AT_END = 30;
/** Flowing text on a large screen shows at most this many pages under the one on top. */
const PAGES_IN_SIGHT = 4;
/** In pages. Someone who reads further off than `near` is reading something else, and is not asked. */
const ASKING = { near: 2, again: 10 };

/** @type {(first: number, last: number) => number[]} */
const pagesBetween = (first, last) => Array.from({ length: Math.max(last + 1 - first, 0) }, (_, i) => first + i);

/**
 * Follows one Reader, and moves the khatmah past the pages that are read in it. Time is counted in ticks, so a change
 * of the clock adds none.
 * @param {import('../services').Services} services
 */
export function createReading({ get, queries, now, notice, reportFailedSave }) {
  const service = get(createKhatmah);
  /** @type {Map<number, number>} */
  const seconds = new Map();
  /** @type {Set<number>} Pages that were read, and that the khatmah has not passed yet. */
  const read = new Set();
  let shown = { first: 0, last: 0 };
  /** @type {number[]} The pages in sight, if the last of them needs no turning. */
  let lastPages = [];
  let endInSight = 0;
  let askedAt = 0;
  /** @type {Khatmah | null} */
  let known = null;
  /** @type {ReturnType<typeof setInterval> | undefined} */
  let timer;

  async function load() {
    const stored = await queries.fetchQuery(service.latestQuery).catch(logged('read the khatmah', null));
    const khatmah = stored && !stored.closedOn ? onDay(stored, dayKey(now())) : null;
    // After a place is put back, its pages are to be read again.
    if (khatmah && known && (khatmah.id !== known.id || khatmah.nextPage < known.nextPage)) {
      seconds.clear();
      read.clear();
    }
    known = khatmah ?? known;
    return khatmah;
  }

  /** @param {number} page */
  const hadTime = (page) => (seconds.get(page) ?? 0) >= secondsFor(page);

  /** @type {(khatmah: Khatmah, page: number) => void} A page was skipped, and the reader has gone on to this one. */
  function askAboutGap(khatmah, page) {
    const { last } = portionOf(khatmah);
    const isNear = page <= Math.max(last, khatmah.nextPage, askedAt && askedAt + ASKING.again) + ASKING.near;
    if (!isNear || (askedAt && page < askedAt + ASKING.again && page !== last && page !== LAST_PAGE)) return;
    askedAt = page;
    const t = service.strings();
    service.offer(t.skipped(khatmah.nextPage, page), t.yesRead, () => service.moveTo(page + 1));
  }

  /** @param {number[]} pages */
  async function count(pages) {
    const fresh = pages.filter((page) => hadTime(page) && !read.has(page));
    if (fresh.length === 0) return;
    fresh.forEach((page) => read.add(page));
    const khatmah = await load();
    if (!khatmah) return;
    if (!read.has(khatmah.nextPage)) {
      const furthest = Math.max(...fresh);
      if (furthest > khatmah.nextPage) askAboutGap(khatmah, furthest);
      return;
    }
    askedAt = 0;
    const made = await service
      .change((current) => {
        let page = current.nextPage;
        while (read.has(page)) page += 1;
        return moveTo(current, page);
      })
      .catch(reportFailedSave);
    if (made) known = made.after;
    if (made && isFinished(made.after)) notice.set({ message: service.strings().finished });
  }

  /** @param {number} end In flowing text it may never reach the top, so its mark tells whether it shows. */
  function lookFor(end) {
    const mark = [...service.endMarks].find(({ page }) => page === end);
    if (!mark) endInSight = 0;
    mark?.view.current?.measureInWindow((x, y, width) => {
      const window = Dimensions.get('window');
      const middle = x + width / 2;
      endInSight = middle > 0 && middle < window.width && y > 0 && y < window.height ? end : 0;
    });
  }

  async function tick() {
    const khatmah = await load();
    if (!khatmah) pause();
    if (!khatmah || !timer) return;
    const { last, left } = portionOf(khatmah);
    const end = left > 0 && shown.first <= last ? last : LAST_PAGE;
    const isClose = end > shown.last && end - shown.first <= PAGES_IN_SIGHT;
    if (isClose) lookFor(end);
    const pages = pagesBetween(
      Math.max(shown.first, khatmah.nextPage),
      isClose && endInSight === end ? end : shown.last,
    );
    // The pages in sight are read one after another.
    const page = pages.find((each) => (each === end ? (seconds.get(end) ?? 0) < SECONDS_AT_END : !hadTime(each)));
    if (page) seconds.set(page, (seconds.get(page) ?? 0) + 1);
    lastPages = pages.includes(end) ? pages.filter((each) => each <= end) : [];
    if (seconds.get(end) === SECONDS_AT_END) count(lastPages);
  }

  function resume() {
    timer ??= setInterval(tick, 1000);
  }

  function pause() {
    clearInterval(timer);
    timer = undefined;
    if (lastPages.every(hadTime)) count(lastPages);
    lastPages = [];
  }

  return {
    /** @param {Pages} pages */
    show(pages) {
      if (timer && pages.first <= shown.last + 1) count(pagesBetween(shown.first, pages.first - 1));
      shown = pages;
      lastPages = [];
      endInSight = 0;
    },
    /** Counts while the app is in front, until the result is called. */
    start() {
      resume();
      const stopWatching = watchForeground((isInFront) => (isInFront ? resume() : pause()));
      return () => {
        stopWatching();
        pause();
      };
    },
  };
}
