import { getSystemErrorMap, inspect } from 'node:util';

/** A problem that the person at the keyboard can put right, so it is printed without a stack. */
export class InputError extends Error {}

/**
 * The system's own errors, such as a missing file or a port in use, explain themselves too.
 * @param {NodeJS.ErrnoException} error
 */
function describe(error) {
  if (error.code === 'ENOENT' && error.path) return `${error.path} does not exist.`;
  const reason = getSystemErrorMap().get(error.errno ?? 0)?.[1];
  if (reason && error.path) return `${error.path}: ${reason}.`;
  const isExplained = error instanceof InputError || reason || error.code?.startsWith?.('ERR_PARSE_ARGS');
  return isExplained ? error.message : inspect(error);
}

/**
 * Ends a command that failed.
 * @param {Error} error
 * @param {string} [outcome] A last line, which says where that leaves things.
 */
export function exitWith(error, outcome) {
  // A pipe takes long output in pieces, and exiting at once would drop the rest.
  process.stderr.write(`${describe(error)}\n${outcome ? `${outcome}\n` : ''}`, () => process.exit(1));
}
