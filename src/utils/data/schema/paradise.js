export const PARADISE_TABLES = '';
