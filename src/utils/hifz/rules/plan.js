import { daysBetween } from '../../core/rules/dayKeys.js';
import { ayahId } from '../../quran/rules/quran.js';
import { knownAyahsOn, knownPagesOf, knowsAll } from './known.js';
import { nextPortion } from './portion.js';
import { atDayStart, GRADES, gradeToday } from './record.js';

/** @typedef {import('./record.js').PageRecord} PageRecord */
/** @typedef {import('./settings.js').HifzSettings} HifzSettings */
/** @typedef {{ page: string, from?: string, to?: string, mode: 'learn' | 'revise' }} ReciteParams */
/**
 * One line of a day's list. `range` is there unless it means the whole page.
 * @typedef {{ kind: 'new' | 'recent' | 'older', page: number, range?: import('./known.js').AyahRange, isDone: boolean }} Task
 */
/**
 * @typedef {object} Plan
 * @property {Task[]} tasks The new portion, the recent pages, then the older ones, each in the mushaf's order.
 * @property {number} waiting Pages past the longest gap that today has no room for.
 * @property {boolean} isPortionHeld There is more to learn, but revision has taken its room.
 * @property {number} neededLimit The lowest daily limit that brings every page round within the longest gap.
 */
/**
 * @typedef {{
 *   page: number, daysLeft: number, lateness: number, isRecent: boolean, wasForgotten: boolean, isShaky: boolean,
 * }} Candidate `lateness` is 1 on the day that it is due.
 */

/** While there is a backlog, this share of the day is kept for recent pages, which fade first. */
const RECENT_SHARE = 1 / 4;

/** @type {(state: import('./record.js').PageState, longestGap: number, today: string) => Candidate} */
export function candidateOf({ page, seenOn, interval, grade, recentLeft, slippedOn }, longestGap, today) {
  // A day in the future was set by a wrong clock, so the page's real wait is unknown.
  const waited = seenOn > today ? longestGap : daysBetween(seenOn, today);
  const isRecent = recentLeft > 0;
  const hasSlipped = slippedOn !== null && slippedOn !== today;
  const wanted = isRecent || hasSlipped ? 1 : interval;
  return {
    page,
    daysLeft: longestGap - waited,
    lateness: waited / wanted,
    isRecent,
    wasForgotten: grade === GRADES.again,
    isShaky: hasSlipped || grade === GRADES.hard,
  };
}

/**
 * The fewest pages that must be revised today for none to pass the longest gap, if every later day is full.
 * @type {(queue: Candidate[], limit: number) => number} The queue is by the days that are left.
 */
const leastToday = (queue, limit) =>
  Math.max(0, ...queue.map(({ daysLeft }, index) => index + 1 - Math.max(daysLeft, 0) * limit));

/**
 * Today's part of the round, which goes through all that is known in the mushaf's order once in the longest gap. It
 * goes on where pages that were just revised give way to those that have waited longest, so no place is stored.
 * @type {(pages: Candidate[], longestGap: number) => Candidate[]}
 */
function roundToday(pages, longestGap) {
  const length = Math.ceil(pages.length / longestGap);
  const at = (/** @type {number} */ index) => pages[(index + pages.length) % pages.length];
  const rises = pages.map((_, start) => {
    let rise = 0;
    for (let step = 0; step < length; step += 1) rise += at(start - 1 - step).daysLeft - at(start + step).daysLeft;
    return rise;
  });
  const start = rises.indexOf(Math.max(...rises));
  return Array.from({ length }, (_, step) => at(start + step));
}

/**
 * A day's list. It is worked out from the pages as the day began, so doing it neither changes nor refills it. The limit's
 * room goes first to pages that would pass the longest gap, then to forgotten ones, the round, the recent pages, those
 * with a slip or a hard recital, the new portion, and whatever else FSRS has made due.
 * @type {(records: PageRecord[], settings: HifzSettings, today: string) => Plan}
 */
export function planDay(records, settings, today) {
  const { dailyLimit, longestGap } = settings;
  const current = new Map(records.map((record) => [record.page, record]));
  const states = new Map(records.flatMap((record) => atDayStart(record, today) ?? []).map((one) => [one.page, one]));
  const pages = [...states.values()]
    .map((state) => candidateOf(state, longestGap, today))
    .sort((a, b) => a.page - b.page);
  const queue = [...pages].sort((a, b) => a.daysLeft - b.daysLeft || a.page - b.page);
  const due = queue.filter(({ lateness }) => lateness >= 1).sort((a, b) => b.lateness - a.lateness);
  const recent = due.filter(({ isRecent }) => isRecent);
  const least = leastToday(queue, dailyLimit);

  /** @type {Map<number, Candidate>} */
  const chosen = new Map();
  /** @type {(candidates: Candidate[], room: number) => void} */
  const take = (candidates, room) => candidates.forEach((one) => chosen.size < room && chosen.set(one.page, one));
  if (least > dailyLimit) take(recent, Math.floor(dailyLimit * RECENT_SHARE));
  const forgotten = due.filter(({ wasForgotten }) => wasForgotten);
  const shaky = due.filter(({ isShaky }) => isShaky);
  take([...queue.slice(0, least), ...forgotten, ...roundToday(pages, longestGap), ...recent, ...shaky], dailyLimit);

  const portion = nextPortion(knownPagesOf([...states.values()]), settings);
  const hasRoomToGrow = new Set([...states.keys(), ...portion.map(({ page }) => page)]).size <= dailyLimit * longestGap;
  const pieces = hasRoomToGrow ? portion.slice(0, dailyLimit - chosen.size) : [];
  take(due, dailyLimit - pieces.length);

  /** @type {(candidate: Candidate) => Task} */
  const toRevision = ({ page, isRecent }) => ({
    kind: isRecent ? 'recent' : 'older',
    page,
    range: knownPart(page, states.get(page)?.known),
    isDone: gradeToday(/** @type {PageRecord} */ (current.get(page)), today) !== null,
  });
  /** @type {(piece: import('./portion.js').Piece) => Task} */
  const toLesson = ({ page, ...range }) => ({
    kind: 'new',
    page,
    range,
    isDone: knowsAll(page, current.get(page)?.known, range),
  });
  const revisions = [...chosen.values()].sort((a, b) => Number(b.isRecent) - Number(a.isRecent) || a.page - b.page);
  return {
    tasks: [...pieces.map(toLesson), ...revisions.map(toRevision)],
    waiting: queue.filter(({ page, daysLeft }) => daysLeft <= 0 && !chosen.has(page)).length,
    isPortionHeld: portion.length > 0 && pieces.length === 0,
    neededLimit: Math.ceil(records.length / longestGap),
  };
}

/** @type {(page: number, known?: string) => import('./known.js').AyahRange | undefined} Of a page that is partly known. */
export function knownPart(page, known) {
  const ayahs = known?.includes('0') ? knownAyahsOn(page, known) : [];
  return ayahs.length > 0 ? { from: ayahs[0], to: ayahs[ayahs.length - 1] } : undefined;
}

/** @type {(task: Omit<Task, 'isDone'>) => ReciteParams} */
export const reciteParams = ({ kind, page, range }) => ({
  page: String(page),
  ...(range && { from: ayahId(range.from), to: ayahId(range.to) }),
  mode: kind === 'new' ? 'learn' : 'revise',
});

/** @typedef {{ left: number, done: number, isDone: boolean, next: ReciteParams | null }} Progress It counts pages. */

/**
 * @param {Task[]} tasks
 * @param {number} [openPage] The page on screen. What follows it comes next, and never the page itself.
 * @returns {Progress}
 */
export function progressOf(tasks, openPage) {
  const left = tasks.filter(({ isDone }) => !isDone).length;
  const at = tasks.findIndex(({ page }) => page === openPage) + 1;
  const next = [...tasks.slice(at), ...tasks.slice(0, at)].find(({ page, isDone }) => !isDone && page !== openPage);
  return { left, done: tasks.length - left, isDone: left === 0, next: next ? reciteParams(next) : null };
}
