/** @typedef {'otherTab' | 'notSecure' | 'noStorage'} StorageProblem */

/**
 * A phone runs one copy of the app, and always has storage.
 * @param {(problem: StorageProblem) => void} _onProblem
 */
export async function claimStorage(_onProblem) {}

/**
 * Tries again what failed for want of storage or a bundled file.
 * @param {() => void} attempt
 */
export const retry = (attempt) => attempt();

export function protectStorage() {}
