import { randomUUID } from 'expo-crypto';
import { loadFonts } from './fonts';
import { claimStorage } from './instance';
import { sqlite } from './sqlite';
import { storage } from './storage';

/** @type {import('../services').Device} */
export const device = { sqlite, storage, loadFonts, claimStorage, now: () => new Date(), newId: () => randomUUID() };
