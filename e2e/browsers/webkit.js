import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PHONE_VIEWPORT } from '../../scripts/lib/chromium.js';
import { findProgram, needing, startBrowser } from './driver.js';

export const needsWebKit = needing('WebKitWebDriver', 'gjs', 'Xvfb');

/** WebKitGTK cannot run without a display. */
export async function startDisplay() {
  const server = spawn('Xvfb', ['-displayfd', '1', '-noreset', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [number] = await once(server.stdout, 'data');
  return { name: `:${Number(String(number))}`, stop: () => server.kill() };
}

/** @param {string[]} features WebKit's names for what to turn on, beyond its defaults. */
export function startWebKit(t, site, display, features = []) {
  const script = path.join(import.meta.dirname, 'webkitWindow.gjs');
  const options = JSON.stringify({ ...PHONE_VIEWPORT, proxy: site, features });
  return startBrowser(t, {
    program: [findProgram('WebKitWebDriver')],
    env: { DISPLAY: display.name, NO_AT_BRIDGE: '1', WEBKIT_DISABLE_DMABUF_RENDERER: '1' },
    capabilities: () => ({ 'webkitgtk:browserOptions': { binary: findProgram('gjs'), args: ['-m', script, options] } }),
  });
}
