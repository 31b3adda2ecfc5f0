import { logged } from '../../core/log';

/**
 * Null if the file is missing, or is not JSON, as after a kill in mid-write.
 * @type {(folder: import('../../platform/folder').Folder, name: string) => Promise<any>}
 */
export const readJson = async (folder, name) =>
  (await folder.sizeOf(name)) ? folder.readText(name).then(JSON.parse).catch(logged('read a JSON file', null)) : null;
