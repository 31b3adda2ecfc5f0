/** @typedef {{ at: number, task: string, error: string, times: number }} LogEntry */

export const MOST_LOG_ENTRIES = 40;
const MOST_MESSAGE_LENGTH = 200;
const MOST_FRAMES = 4;

/** Where a message can hold what the user typed, chose or listens to. */
const PERSONAL = [/["'`“«][^]*/, /\S*[/\\]\S*/g, /[^\x20-\x7e\s](?:[^]*[^\x20-\x7e\s])?/g];
const QUOTED_PROPERTY = /(property|reading) '(\w+)'/g;

/** The function and its line, without the address, which names the screen's link in a browser. */
const FRAME = /^\s*at ([\w$.<>]+) .*?(\d+:\d+)\)?$/gm;
/** Firefox and Safari write `name@address`. */
const AT_SIGN_FRAME = /^([\w$.<>]+)@.*?(\d+:\d+)$/gm;

/**
 * An error's kind, its message up to any quotation and without addresses or Arabic, and where it was thrown.
 * @param {unknown} error
 */
export function describeError(error) {
  const message = PERSONAL.reduce(
    (text, pattern) => text.replace(pattern, '…'),
    String(error).slice(0, MOST_MESSAGE_LENGTH).replace(QUOTED_PROPERTY, '$1 $2'),
  );
  const stack = error instanceof Error ? String(error.stack).replace(error.message, '') : '';
  const frames = [...stack.matchAll(FRAME), ...stack.matchAll(AT_SIGN_FRAME)]
    .slice(0, MOST_FRAMES)
    .map(([, name, line]) => `${name} ${line}`);
  return [message.replace(/\s+/g, ' '), ...frames].join(' < ');
}

/**
 * A repeat only raises its entry's count, so that one stubborn fault cannot push out the others.
 * @type {(entries: LogEntry[], entry: LogEntry) => LogEntry[]}
 */
export function withEntry(entries, entry) {
  const same = entries.find(({ task, error }) => task === entry.task && error === entry.error);
  const latest = { ...entry, times: entry.times + (same?.times ?? 0) };
  return [...entries.filter((other) => other !== same), latest].slice(-MOST_LOG_ENTRIES);
}

/** @type {(stored: unknown) => LogEntry[]} */
export const restoreLog = (stored) =>
  Array.isArray(stored) ? stored.filter((entry) => !Number.isNaN(new Date(entry?.at).getTime())) : [];

/** @type {(entries: LogEntry[]) => string[]} Newest first. */
export const logLines = (entries) =>
  entries.map(({ at, task, error, times }) => `${new Date(at).toISOString()} ${task} (${times}x): ${error}`).reverse();
