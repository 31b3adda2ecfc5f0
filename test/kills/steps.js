import fs from 'node:fs';
import Database from 'better-sqlite3';

const DOWNLOAD_STEP_BYTES = 262_144;
const SWAP_STEP_PAGES = 50;
const { writeSync } = fs;

/** Reaches the test at once, so that nothing said is lost in a kill. */
export const say = (message) => writeSync(1, `${JSON.stringify(message)}\n`);

/**
 * Counts every call that can change the disk. At the fatal one it tells the test, makes the call, and waits to be
 * killed. So the kill lands inside that call or just after it, however busy the machine is.
 */
export function countSteps(fatalStep) {
  let steps = 0;
  let isInStep = false;
  const waitForKill = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);

  function step(name, call) {
    if (isInStep) return call();
    isInStep = true;
    steps += 1;
    if (steps === fatalStep) say({ dyingIn: name });
    try {
      return call();
    } finally {
      isInStep = false;
      if (steps === fatalStep) waitForKill();
    }
  }

  function count(methods, name, describe = () => name) {
    const method = methods[name];
    methods[name] = function (...args) {
      return step(describe(this, ...args), () => method.apply(this, args));
    };
  }
  const statement = Object.getPrototypeOf(new Database(':memory:').prepare('SELECT 1'));
  count(statement, 'run', ({ source }) => source.slice(0, 40));
  count(Database.prototype, 'exec', (_, sql) => sql.slice(0, 40));
  for (const name of ['copyFileSync', 'writeFileSync', 'renameSync', 'rmSync']) count(fs, name);

  // Counted in bytes, since the network cuts a download differently each time.
  let received = 0;
  fs.writeSync = (file, bytes) => {
    for (let at = 0; at < bytes.length;) {
      const piece = bytes.subarray(at, at + DOWNLOAD_STEP_BYTES - (received % DOWNLOAD_STEP_BYTES));
      at += writeSync(file, piece);
      received += piece.length;
      if (received % DOWNLOAD_STEP_BYTES === 0) step('receive', () => {});
    }
    return bytes.length;
  };

  const { backup } = Database.prototype;
  Database.prototype.backup = function (destination) {
    // The pages are copied after this returns, so the wait comes at the next report or at the end.
    function progress() {
      if (steps === fatalStep) waitForKill();
      if ((steps += 1) === fatalStep) say({ dyingIn: 'swap' });
      return SWAP_STEP_PAGES;
    }
    return backup.call(this, destination, { progress }).then(() => steps === fatalStep && waitForKill());
  };

  return () => steps;
}
