import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = String(process.env.PATH)
  .split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

/** Playwright's launch options. With no browser named or found, it uses its own download. */
export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
