import Database from 'better-sqlite3';
import { createSources, search } from '../../src/utils/data/search.js';
import { parseQuery } from '../../src/utils/domain/search/query.js';

/** The app's search over the built databases, each opened at its first use. */
export function openSearch() {
  /** @type {Record<string, Database.Database>} */
  const opened = {};
  const sources = createSources((name, task) => {
    const db = (opened[name] ??= new Database(`content/${name}.db`, { readonly: true }));
    /** @type {(sql: string, params: unknown[]) => Promise<unknown[]>} */
    const getAllAsync = async (sql, params) => db.prepare(sql).all(params);
    return task(/** @type {import('../../src/utils/data/database.js').Database} */ ({ getAllAsync }));
  });
  return {
    types: sources.flatMap(({ types }) => types),
    /** @type {(text: string, type?: string) => ReturnType<typeof search>} */
    async find(text, type) {
      const query = parseQuery(text);
      return query.kind === 'words' || query.kind === 'reference' ? search(sources, query, { type }) : [];
    },
  };
}
