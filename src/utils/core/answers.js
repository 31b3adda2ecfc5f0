import { logError } from './log';

/** @typedef {import('../storage/sql/database').Database} Database */
/** @typedef {'user' | import('../storage/content').ContentName} Source */
/** @typedef {(db: Database, ...args: any[]) => Promise<any>} Read */

const MOST_KEPT = 64;

/**
 * The latest answers of the databases, so that a screen opens whole in its first frame. An answer holds until the
 * next change to the user's data, or to the content, that it came from.
 * @param {import('../services').Services} services
 */
export function createAnswers({ content, user }) {
  /** @type {{ read: Read, key: string, revision: number, value: unknown }[]} */
  let kept = [];
  /** @type {(source: Source) => number} */
  const revisionOf = (source) => (source === 'user' ? user : content).revision();

  /** @type {(source: Source, read: Read, args: unknown[]) => any} */
  function peek(source, read, args) {
    const key = JSON.stringify([source, args]);
    return kept.find((one) => one.read === read && one.key === key && one.revision === revisionOf(source))?.value;
  }

  /** @type {(source: Source, read: Read, args: unknown[]) => Promise<any>} */
  function ask(source, read, args) {
    /** @param {Database} db */
    async function task(db) {
      const answer = {
        read,
        key: JSON.stringify([source, args]),
        revision: revisionOf(source),
        value: await read(db, ...args),
      };
      kept = [answer, ...kept.filter((one) => one.read !== read || one.key !== answer.key)].slice(0, MOST_KEPT);
      return answer.value;
    }
    return source === 'user' ? user.read(task) : content.read(source, task);
  }

  return {
    peek,
    ask,
    /**
     * Asks ahead of a screen. It installs no content, and leaves any failure for that screen to show.
     * @type {<Args extends unknown[]>(source: Source, read: (db: Database, ...args: Args) => Promise<unknown>, ...args: Args) => Promise<void>}
     */
    async readAhead(source, read, ...args) {
      try {
        if (source === 'user' || (await content.isInstalled(source))) await ask(source, read, args);
      } catch (error) {
        logError('read ahead', error);
      }
    },
  };
}
