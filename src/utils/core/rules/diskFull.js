/** How SQLite, Android, iOS and browsers say it. Only the words cross their bridges, not a code. */
const SIGNS =
  /disk is full|SQLITE_FULL|ENOSPC|no space (left|available)|enough space|out of space|Code=640\b|QuotaExceeded|\bquota\b/i;

/** @param {unknown} error */
export const isDiskFull = (error) => SIGNS.test(String(error));
