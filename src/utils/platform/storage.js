import AsyncStorage from '@react-native-async-storage/async-storage';

/** @type {Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>} */
export const storage = AsyncStorage;
