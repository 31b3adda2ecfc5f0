/** A problem that the person at the keyboard can put right, so it is printed without a stack. */
export class InputError extends Error {}

/**
 * Ends a command that failed. The system's own errors, such as a missing file or a port in use, explain themselves too.
 * @param {NodeJS.ErrnoException} error
 */
export function exitWith(error) {
  console.error(error instanceof InputError || error.code ? error.message : error);
  process.exit(1);
}
