import { eraseAll, openDatabaseAsync } from '../../../../test/expoSqlite';
import { migrate } from '.';

afterEach(eraseAll);

test('a step that fails leaves the earlier format whole, and runs again later', async () => {
  const db = await openDatabaseAsync('user.db');
  const first = "CREATE TABLE a (x); INSERT INTO a VALUES ('kept')";
  await expect(migrate(db, [first, 'DELETE FROM a; NOT SQL'])).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await db.getAllAsync('SELECT x, user_version FROM a, pragma_user_version', [])).toEqual([
    { x: 'kept', user_version: 1 },
  ]);

  await migrate(db, [first, 'ALTER TABLE a ADD y']);
  expect(await db.getAllAsync('SELECT * FROM a, pragma_user_version', [])).toEqual([
    { x: 'kept', y: null, user_version: 2 },
  ]);
});
