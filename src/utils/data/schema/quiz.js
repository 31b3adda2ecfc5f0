export const QUIZ_TABLES = '';
