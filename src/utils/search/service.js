import { logError, logged } from '../core/log';
import { FIT } from './rules/ranking';
import { findGroups } from './sql/findGroups';
import { createSources } from './sql/sources';

export const PREVIEW_SIZE = 3;
/** Ayahs that hold the phrase are shown at once. The rest then wait this long, in case another key is coming. */
const TYPING_PAUSE_MS = 250;
const LONGEST_TURN_MS = 8;

/** @param {number} ms */
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** @typedef {import('./sql/sources').Group} Group */
/** @typedef {import('./sql/sources').Source} Source */
/** @typedef {Group & { serial: number, preview: import('./sql/sources').Result[] }} ShownGroup */

/**
 * What is known of a query so far.
 * @typedef {object} Outcome
 * @property {ShownGroup[]} groups
 * @property {string[]} pending The types that may yet be added.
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
     * Reports a group at a time, so that no one paint is long, and best first, so that none moves under a finger.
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

      /** @type {Set<string>} */
      const failed = new Set();
      /** @type {(lost: string[]) => (error: unknown) => never[]} */
      const failing = (lost) => (error) => {
        logError('search', error);
        lost.forEach((type) => failed.add(type));
        return [];
      };

      /** @type {Map<Group['page'], Pick<ShownGroup, 'serial' | 'preview'>>} A group that is shown again is not read again. */
      const previews = new Map();
      let latest = 0;
      /** @type {(groups: Group[], pending: string[]) => Promise<void>} */
      async function publish(groups, pending) {
        const own = (latest += 1);
        const shown = [];
        for (const group of groups) {
          if (!isWanted) return;
          const read = previews.get(group.page) ?? {
            serial: (groupCount += 1),
            preview: await group.page(0, PREVIEW_SIZE).catch(failing([group.type])),
          };
          previews.set(group.page, read);
          if (read.preview.length > 0) shown.push({ ...group, ...read });
        }
        if (isWanted && own === latest) report({ groups: shown, pending, failed: [...failed] });
      }

      /**
       * A source that is still installing must neither hold back the others nor leave the last query's results standing.
       * @param {Source} source
       * @param {number} at
       */
      async function untilReady(source, at) {
        let isReady = false;
        const late = setTimeout(async () => {
          const groups = await findGroups(guarded.slice(0, at), query, undefined, turn);
          if (!isReady)
            publish(
              groups,
              sources.slice(at).flatMap((other) => other.types),
            );
        }, TYPING_PAUSE_MS);
        await source.prepare().finally(() => {
          isReady = true;
          clearTimeout(late);
        });
      }

      /** @type {Source[]} One that fails is named, and spares the rest. */
      const guarded = sources.map((source, at) => {
        /** @param {() => Promise<Group[]> | undefined} ask */
        const safely = async (ask) =>
          failed.has(source.types[0])
            ? []
            : ((await untilReady(source, at).then(ask).catch(failing(source.types))) ?? []);
        return {
          ...source,
          findNear: (...asked) => safely(() => source.findNear?.(...asked)),
          async find(asked, wanted) {
            const groups = await safely(() => source.find(asked, wanted, turn));
            if (asked === query && latest === 0 && groups[0]?.fit === FIT.quoted) {
              await publish(groups, types.slice(1));
              await rest(Math.max(typingEnds - performance.now(), 0));
            }
            return groups;
          },
        };
      });

      async function run() {
        const groups = await findGroups(guarded, query, undefined, turn);
        for (let count = previews.size + 1; count < groups.length && isWanted; count += 1) {
          await publish(
            groups.slice(0, count),
            groups.slice(count).map(({ type }) => type),
          );
          await rest(Math.max(typingEnds - performance.now(), 0));
        }
        await publish(groups, []);
      }

      run();
      return () => {
        isWanted = false;
      };
    },
  };
}
