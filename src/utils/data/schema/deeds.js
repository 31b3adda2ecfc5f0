export const DEEDS_TABLES = '';
