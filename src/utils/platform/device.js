import storage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCountry } from 'react-native-localize';
import { loadFonts } from './fonts';
import { claimStorage, protectStorage } from './instance';
import { sqlite } from './sqlite';

/** @type {import('../services').Device} */
export const device = {
  sqlite,
  storage,
  loadFonts,
  claimStorage,
  protectStorage,
  country: getCountry,
  now: () => new Date(),
  newId: () => randomUUID(),
  random: Math.random,
};
