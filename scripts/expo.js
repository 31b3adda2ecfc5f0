import { runExpo } from './lib/expo.js';

runExpo(process.argv.slice(2));
