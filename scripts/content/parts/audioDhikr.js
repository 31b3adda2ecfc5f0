import { importDhikrReadings } from '../audio/readings.js';
import { audioPart } from '../audio/tables.js';
import { DHIKR } from '../texts/dhikr.js';

export const part = audioPart([DHIKR, 'fortress/'], importDhikrReadings);
