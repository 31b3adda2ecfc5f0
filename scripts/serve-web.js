import { parseArgs } from 'node:util';
import open from 'open';
import { serveWeb } from './lib/webServer.js';

const { values } = parseArgs({ options: { port: { type: 'string', default: process.env.PORT ?? '8080' } } });

try {
  const { url } = await serveWeb('dist', Number(values.port));
  console.log(`The app is at ${url}`);
  if (process.stdout.isTTY) await open(url);
} catch (error) {
  console.error(`Cannot serve on port ${values.port}: ${error}`);
  console.error('Choose another with: npm run web -- --port 8090');
  process.exitCode = 1;
}
