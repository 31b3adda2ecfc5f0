import { createSources, doubtfulLast, isDoubtful } from '../data/search';

export const PREVIEW_SIZE = 3;
const LONGEST_TURN_MS = 8;

/** @typedef {import('../data/search').Group & { preview: import('../data/search').Result[] }} ShownGroup */

/**
 * What is known of a query so far.
 * @typedef {object} Outcome
 * @property {ShownGroup[]} groups
 * @property {string[]} pending The types that have yet to answer.
 * @property {string[]} failed
 */

/** @param {import('./index').Services} services */
export function createSearch({ content }) {
  const sources = createSources(content.read);

  return {
    /** Gets ready while the first word is typed. A source that fails here is tried again by the first query. */
    async prepare() {
      for (const source of sources) await source.prepare().catch(() => {});
    },

    /**
     * Reports after each source has answered.
     * @param {import('../data/search').Searchable} query
     * @param {(outcome: Outcome) => void} report
     * @returns {() => void} Drops whatever work is left.
     */
    start(query, report) {
      let isWanted = true;
      let rested = performance.now();
      async function turn() {
        if (performance.now() - rested > LONGEST_TURN_MS) {
          await new Promise((resolve) => setTimeout(resolve));
          rested = performance.now();
        }
        return isWanted;
      }

      async function run() {
        /** @type {ShownGroup[]} */
        const groups = [];
        /** @type {string[]} */
        const failed = [];
        for (const [at, source] of sources.entries()) {
          try {
            for (const group of await source.find(query, () => true, turn)) {
              if (await turn()) groups.push({ ...group, preview: await group.page(0, PREVIEW_SIZE) });
            }
          } catch {
            failed.push(...source.types);
          }
          if (!isWanted) return;
          const pending = sources.slice(at + 1).flatMap(({ types }) => types);
          const shown = groups.filter((group) => pending.length === 0 || !isDoubtful(group, query));
          report({ groups: doubtfulLast(shown, query), pending, failed: [...failed] });
        }
      }

      run();
      return () => {
        isWanted = false;
      };
    },
  };
}
