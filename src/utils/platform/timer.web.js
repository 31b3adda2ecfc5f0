/** @type {typeof import('./timer').startTimer} */
export function startTimer(task, ms) {
  const timer = setTimeout(task, ms);
  return () => clearTimeout(timer);
}
