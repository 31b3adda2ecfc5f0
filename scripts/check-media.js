import { checkMedia } from './content/media/check.js';
import { exitWith, InputError } from './lib/inputError.js';

async function run() {
  const { dead, failed } = await checkMedia('content', { via: process.env.MEDIA_CHECK_URL, log: console.log });
  if (dead === 0) return console.log('Every sample answers.');
  const verdict = failed.length > 0 ? `A release would refuse: ${failed.join(', ')}` : 'No source has failed';
  throw new InputError(`Dead addresses: ${dead}. ${verdict}.`);
}

await run().catch(exitWith);
