import { createSources, doubtfulLast, isDoubtful } from '../data/search';

export const PREVIEW_SIZE = 3;
/** Fast typing asks nothing until it slackens. */
export const TYPING_PAUSE_MS = 100;
const LONGEST_TURN_MS = 8;

/** @param {number} ms */
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** @typedef {import('../data/search').Group & { serial: number, preview: import('../data/search').Result[] }} ShownGroup */

/**
 * What is known of a query so far.
 * @typedef {object} Outcome
 * @property {ShownGroup[]} groups
 * @property {string[]} pending The types that have yet to answer.
 * @property {string[]} failed
 */

/** @param {import('./index').Services} services */
export function createSearch({ content }) {
  let sources = createSources(content.read);
  // Their indexes are of the content before an update.
  content.watch(() => (sources = createSources(content.read)));
  const types = sources.flatMap((source) => source.types);
  let heldUntil = 0;
  let groupCount = 0;

  return {
    /** Gets ready while the first word is typed. A source that fails here is tried again by the first query. */
    async prepare() {
      for (const source of sources) await source.prepare().catch(() => {});
    },

    /** A keystroke has all but certainly made the running query stale, so it waits to be dropped. */
    noteKeystroke() {
      heldUntil = performance.now() + 2 * TYPING_PAUSE_MS;
    },

    /**
     * Reports a group at a time, so that no one paint is long.
     * @param {import('../data/search').Searchable} query
     * @param {(outcome: Outcome) => void} report
     * @returns {() => void} Drops whatever work is left.
     */
    start(query, report) {
      heldUntil = 0;
      let isWanted = true;
      let rested = performance.now();
      async function turn() {
        while (isWanted && performance.now() < heldUntil) await sleep(heldUntil - performance.now());
        if (performance.now() - rested > LONGEST_TURN_MS) {
          await sleep(0);
          rested = performance.now();
        }
        return isWanted;
      }

      /** @type {ShownGroup[]} */
      const groups = [];
      /** @type {string[]} */
      const failed = [];

      /** @param {string} answered The last type that has. */
      async function reportUpTo(answered) {
        const pending = types.slice(types.indexOf(answered) + 1);
        const shown = groups.filter((group) => pending.length === 0 || !isDoubtful(group, query));
        if (await turn()) report({ groups: doubtfulLast(shown, query), pending, failed: [...failed] });
      }

      async function run() {
        for (const source of sources) {
          if (!isWanted) return;
          const lastType = source.types[source.types.length - 1];
          try {
            for (const group of await source.find(query, () => true, turn)) {
              if (!(await turn())) return;
              groups.push({ ...group, serial: (groupCount += 1), preview: await group.page(0, PREVIEW_SIZE) });
              if (group.type !== lastType) await reportUpTo(group.type);
            }
          } catch {
            failed.push(...source.types);
          }
          await reportUpTo(lastType);
        }
      }

      run();
      return () => {
        isWanted = false;
      };
    },
  };
}
