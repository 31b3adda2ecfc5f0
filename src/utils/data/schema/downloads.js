export const DOWNLOAD_TABLES = '';
