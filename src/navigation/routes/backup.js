import { BackupScreen } from '../../screens/backup/BackupScreen';

/** @typedef {{ Backup: undefined }} Params */

/** @type {import('./index').RouteTable<Params>} */
export const routes = { Backup: { path: 'backup', screen: () => BackupScreen } };
