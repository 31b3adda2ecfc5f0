/** @typedef {[db: import('./database.js').Database, sql: string, params?: import('./database.js').SqlValue[]]} Statement */

/** @type {<Row>(...statement: Statement) => Promise<Row | undefined>} The first row. */
export const selectRow = async (db, sql, params = []) => /** @type {any} */ ((await db.getAllAsync(sql, params))[0]);

/** @type {(...statement: Statement) => Promise<any[]>} The values of a statement that has one column. */
export const selectColumn = async (db, sql, params = []) => (await db.getAllAsync(sql, params)).flatMap(Object.values);

/** @type {(...statement: Statement) => Promise<any>} The first of those values, or undefined. */
export const selectValue = async (db, sql, params) => (await selectColumn(db, sql, params))[0];

/** @type {(...statement: Statement) => Promise<any>} Many rows come as one JSON value, which a browser passes far faster. */
export const selectJson = async (db, sql, params) => JSON.parse(await selectValue(db, sql, params));
