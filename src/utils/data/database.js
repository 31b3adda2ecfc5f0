/**
 * The part of expo-sqlite's database that the app uses.
 * @typedef {object} Database
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, params: (string | number)[]) => Promise<unknown>} runAsync
 * @property {<Row>(sql: string, params: (string | number)[]) => Promise<Row[]>} getAllAsync
 * @property {() => Promise<void>} closeAsync
 */

export {};
