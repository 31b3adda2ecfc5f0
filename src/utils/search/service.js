import { logError, logged } from '../core/log';
import { createSources, doubtfulLast, isDoubtful } from './sql/sources';

export const PREVIEW_SIZE = 3;
/** A query's first group is shown at once. The rest wait this long, in case another key is coming. */
const TYPING_PAUSE_MS = 250;
const LONGEST_TURN_MS = 8;

/** @param {number} ms */
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** @typedef {import('./sql/sources').Group & { serial: number, preview: import('./sql/sources').Result[] }} ShownGroup */

/**
 * What is known of a query so far.
 * @typedef {object} Outcome
 * @property {ShownGroup[]} groups
 * @property {string[]} pending The types that have yet to answer.
 * @property {string[]} failed
 */

/** @param {import('../services').Services} services */
export function createSearch({ content }) {
  let sources = createSources(content.read);
  // The sources' indexes are out of date after a content update.
  content.watch(() => (sources = createSources(content.read)));
  const types = sources.flatMap((source) => source.types);
  let groupCount = 0;

  return {
    /** Gets ready while the first word is typed. A source that fails here is tried again by the first query. */
    async prepare() {
      for (const source of sources) await source.prepare().catch(logged('prepare the search'));
    },

    /**
     * Reports a group at a time, so that no one paint is long.
     * @param {import('./sql/sources').Searchable} query
     * @param {(outcome: Outcome) => void} report
     * @returns {() => void} Drops whatever work is left.
     */
    start(query, report) {
      let isWanted = true;
      let rested = performance.now();
      const typingEnds = rested + TYPING_PAUSE_MS;
      /** @param {number} ms */
      async function rest(ms) {
        await sleep(ms);
        rested = performance.now();
      }
      async function turn() {
        if (performance.now() - rested > LONGEST_TURN_MS) await rest(0);
        return isWanted;
      }

      /** @type {ShownGroup[]} */
      const groups = [];
      /** @type {string[]} */
      const failed = [];
      let pending = types;
      function publish() {
        const shown = groups.filter((group) => pending.length === 0 || !isDoubtful(group, query));
        if (isWanted) report({ groups: doubtfulLast(shown, query), pending, failed: [...failed] });
      }

      /** @type {(source: import('./sql/sources').Source, type: string) => Promise<ShownGroup | undefined>} */
      async function findGroup(source, type) {
        // A source that is still installing must not leave the last query's results standing.
        const late = setTimeout(publish, TYPING_PAUSE_MS);
        try {
          const [group] = await source.find(query, (other) => other === type, turn);
          if (!group || !isWanted) return undefined;
          return { ...group, serial: (groupCount += 1), preview: await group.page(0, PREVIEW_SIZE) };
        } catch (error) {
          logError('search', error);
          failed.push(...source.types.filter((other) => pending.includes(other)));
          return undefined;
        } finally {
          clearTimeout(late);
        }
      }

      async function run() {
        for (const source of sources) {
          for (const type of source.types) {
            if (!(await turn())) return;
            const group = failed.includes(type) ? undefined : await findGroup(source, type);
            pending = pending.slice(1);
            if (group) groups.push(group);
            if (group && !isDoubtful(group, query) && pending.length > 0) {
              publish();
              await rest(Math.max(typingEnds - performance.now(), 0));
            }
          }
        }
        publish();
      }

      run();
      return () => {
        isWanted = false;
      };
    },
  };
}
