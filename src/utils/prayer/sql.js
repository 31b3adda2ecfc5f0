/** @type {(db: import('../storage/sql/database').Database) => Promise<import('./rules/cities.js').Cities>} */
export async function readCities(db) {
  const rows = /** @type {{ name: string, list: string }[]} */ (await db.getAllAsync('SELECT * FROM city_list', []));
  const lists = Object.fromEntries(rows.map(({ name, list }) => [name, JSON.parse(list)]));
  // These are stored as the step from each to the next.
  for (const list of [lists.ids, lists.latitudes, lists.longitudes]) {
    for (let index = 1; index < list.length; index += 1) list[index] += list[index - 1];
  }
  return /** @type {any} */ (lists);
}
