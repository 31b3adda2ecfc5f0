import Database from 'better-sqlite3';
import { isSearchable, parseQuery } from '../../src/utils/search/rules/query.js';
import { findGroups } from '../../src/utils/search/sql/findGroups.js';
import { createSources } from '../../src/utils/search/sql/sources.js';

/** @typedef {import('../../src/utils/storage/sql/database.js').Database} ContentDatabase */

/**
 * A built database, with as much of the app's interface as reading needs.
 * @param {string} name
 */
export function openContent(name) {
  const db = new Database(`content/${name}.db`, { readonly: true });
  /** @type {Record<string, Database.Statement>} */
  const statements = {};
  /** @type {(sql: string, params: unknown[]) => Promise<unknown[]>} */
  const getAllAsync = async (sql, params) => (statements[sql] ??= db.prepare(sql)).all(params);
  return /** @type {ContentDatabase} */ ({ getAllAsync });
}

/** The app's search over the built databases, each opened at its first use. */
export function openSearch() {
  /** @type {Record<string, ContentDatabase>} */
  const opened = {};
  const sources = createSources((name, task) => task((opened[name] ??= openContent(name))));
  return {
    types: sources.flatMap(({ types }) => types),
    /** @type {(text: string, type?: string) => Promise<import('../../src/utils/search/sql/sources.js').Group[]>} */
    async find(text, type) {
      const query = parseQuery(text);
      if (!isSearchable(query)) return [];
      return findGroups(sources, query, (other) => type === undefined || other === type);
    },
  };
}
