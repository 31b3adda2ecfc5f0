/** @param {import('expo-audio').AudioPlayer} player */
export const startSound = async (player) => player.play();
