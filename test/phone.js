import AsyncStorage from '@react-native-async-storage/async-storage';
import { FEATURES } from '../src/navigation/routes';
import { device } from '../src/utils/platform/device';
import { createServices } from '../src/utils/services';
import { closeAll, eraseAll } from './expoSqlite';

afterEach(async () => {
  eraseAll();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

/** Starts the services over whatever an earlier launch stored, as after a kill. */
export async function launch(overrides) {
  closeAll();
  const services = createServices({ ...device, ...overrides }, FEATURES);
  await services.start();
  return services;
}
