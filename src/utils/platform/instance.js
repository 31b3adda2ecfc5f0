/**
 * A phone runs one copy of the app.
 * @param {() => void} _onBusy
 */
export async function claimStorage(_onBusy) {}

/**
 * Tries again what failed for want of storage or a bundled file.
 * @param {() => void} attempt
 */
export const retry = (attempt) => attempt();

export function protectStorage() {}
