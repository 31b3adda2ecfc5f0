/**
 * expo-audio's `play` drops the element's promise, so a refusal would go unseen and every interruption
 * would be an uncaught error. A file that cannot play is reported by an event.
 * @param {{ media: HTMLAudioElement }} player
 */
export const startSound = (player) =>
  player.media.play().catch((error) => (error.name === 'NotAllowedError' ? Promise.reject(error) : undefined));
