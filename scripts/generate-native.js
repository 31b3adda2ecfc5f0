import { readFileSync, writeFileSync } from 'node:fs';
import { runExpo } from './lib/expo.js';

// Prebuild adds Expo and React Native to `dependencies`, from where every install of the backend would bring them.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));

runExpo(['prebuild', '--clean', '--no-install', ...process.argv.slice(2)]);
