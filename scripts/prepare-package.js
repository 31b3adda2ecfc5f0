import { execSync } from 'node:child_process';

// npm runs this for a pack, for an install from a git URL, and for an install in the checkout, which needs no build.
const isPackaging = process.env.npm_command === 'pack' || process.env.npm_config_local_prefix !== process.cwd();
// npm 10 runs it even when told to ignore scripts.
if (isPackaging && process.env.npm_config_ignore_scripts !== 'true') execSync('npm run -s build:web', { stdio: ['ignore', 2, 2] });
