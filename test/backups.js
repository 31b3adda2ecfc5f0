import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackup } from '../src/utils/storage/backup/service';
import { readTables } from '../src/utils/storage/backup/sql';
import { eraseAll } from './expoSqlite';
import { launch } from './phone';

/** Launches on a device that has nothing stored. */
export async function launchAfresh(overrides) {
  eraseAll();
  await AsyncStorage.clear();
  return launch(overrides);
}

export const stateOf = async ({ user, settings, place }) => [await user.read(readTables), settings.get(), place.get()];

export const exportOf = async (services) => (await services.get(createBackup).make()).text;

export const openBackup = (services, text, size = Buffer.byteLength(text)) =>
  services.get(createBackup).open({ size, text: async () => text });

export const importInto = async (services, text, choices) =>
  services.get(createBackup).restore(await openBackup(services, text), choices);
