import { execSync } from 'node:child_process';

// npm runs this for a pack, for an install from a git URL, and for an install in the checkout, which needs no build.
const { npm_command: command, npm_config_local_prefix: project } = process.env;
if (command === 'pack' || project !== process.cwd()) execSync('npm run -s build:web', { stdio: ['ignore', 2, 2] });
