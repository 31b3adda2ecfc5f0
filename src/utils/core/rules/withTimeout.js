/** @type {<T>(ms: number, task: (signal: AbortSignal) => Promise<T>) => Promise<T>} The signal aborts if the task outlasts `ms`. */
export function withTimeout(ms, task) {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), ms);
  return task(request.signal).finally(() => clearTimeout(timer));
}
