import { importRulings } from '../audio/readings.js';
import { audioPart } from '../audio/tables.js';
import { FATWAS } from '../texts/fatwa.js';

export const part = audioPart([FATWAS], importRulings);
