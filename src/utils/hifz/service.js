import { dayKey } from '../core/rules/dayKeys';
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

  /** @type {(range: AyahRange, edit: Parameters<typeof changePages>[2]) => Promise<Undo>} */
  async function change(range, edit) {
    const { pages, before } = await write((db) => changePages(db, range, edit, now()));
    return pages.length > 0 ? () => write((db) => putPages(db, pages, before, now())) : null;
  }

  return {
    /** @type {(range: AyahRange, isKnown: boolean) => Promise<Undo>} For what was memorized before, or is no longer. */
    mark: (range, isKnown) => change(range, (page, record) => marked(page, record, range, isKnown, dayKey(now()))),
    /** @type {(range: AyahRange) => Promise<Undo>} For what was memorized today, which then comes back daily. */
    learn: (range) => change(range, (page, record) => learned(page, record, range, dayKey(now()))),
    /** @type {(page: number, grade: import('./rules/record').Grade) => Promise<Undo>} */
    async rate(page, grade) {
      const before = await write((db) => ratePage(db, page, grade, now()));
      return before && (() => write((db) => undoRating(db, before, now())));
    },
    /** @type {(slip: import('./rules/slips').Slip, hasSlipped: boolean) => Promise<void>} */
    setSlip: (slip, hasSlipped) => write((db) => (hasSlipped ? recordSlip : removeSlip)(db, slip, now())),
  };
}
