export const PLAYBACK_TABLES = '';
