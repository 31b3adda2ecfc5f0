import { dayKey } from '../core/rules/dayKeys';
import { pagesOf, withRange } from './rules/known';
import { learned, marked } from './rules/record';
import { changePages, HIFZ, putPages } from './sql/pages';
import { ratePage, undoRating } from './sql/revision';
import { recordSlip, removeSlip } from './sql/slips';

/** @typedef {import('./rules/known').AyahRange} AyahRange */
/** @typedef {import('./sql/pages').Database} Database */
/** @typedef {(() => Promise<unknown>) | null} Undo Null if there was nothing to change. */

/**
 * Each change rejects if it could not be saved.
 * @param {import('../services').Services} services
 */
export function createHifz({ user, now }) {
  /** @type {<T>(task: (db: Database) => Promise<T>) => Promise<T>} */
  const write = (task) => user.write(HIFZ, task);

  /** @type {(all: number[], edit: Parameters<typeof changePages>[2]) => Promise<Undo>} */
  async function change(all, edit) {
    const { pages, before } = await write((db) => changePages(db, all, edit, now()));
    return pages.length > 0 ? () => write((db) => putPages(db, pages, before, now())) : null;
  }

  return {
    /** @type {(range: AyahRange, isKnown: boolean) => Promise<Undo>} For what was memorized before, or is no longer. */
    mark: (range, isKnown) =>
      change(pagesOf(range), (page, record) =>
        marked(page, record, withRange(page, record?.known, range, isKnown), dayKey(now())),
      ),
    /** @type {(pages: import('./rules/known').KnownPages) => Promise<Undo>} Many such marks at once. */
    markPages: (pages) =>
      change([...pages.keys()], (page, record) => marked(page, record, pages.get(page) ?? '', dayKey(now()))),
    /** @type {(range: AyahRange) => Promise<Undo>} For what was memorized today, which then comes back daily. */
    learn: (range) => change(pagesOf(range), (page, record) => learned(page, record, range, dayKey(now()))),
    /** @type {(page: number, grade: import('./rules/record').Grade) => Promise<Undo>} */
    async rate(page, grade) {
      const before = await write((db) => ratePage(db, page, grade, now()));
      return before && (() => write((db) => undoRating(db, before, now())));
    },
    /** @type {(slip: import('./rules/slips').Slip, hasSlipped: boolean) => Promise<void>} */
    setSlip: (slip, hasSlipped) => write((db) => (hasSlipped ? recordSlip : removeSlip)(db, slip, now())),
  };
}
