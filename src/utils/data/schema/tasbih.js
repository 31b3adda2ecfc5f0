export const TASBIH_TABLES = '';
