import { importSupplications } from '../audio/readings.js';
import { audioPart } from '../audio/tables.js';

export const part = audioPart(['fortress/'], importSupplications);
