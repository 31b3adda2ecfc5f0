import { Platform } from 'react-native';

test("Jest's project is the phone that it is named after, for React Native, Expo and file names", () => {
  expect(Platform.OS).toBe(global.PROJECT);
  expect(process.env.EXPO_OS).toBe(global.PROJECT);
  expect(require.resolve('react-native/Libraries/Utilities/BackHandler')).toMatch(`.${global.PROJECT}.js`);
});
