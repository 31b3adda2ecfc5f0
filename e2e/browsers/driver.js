import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { freePorts, startDaemon } from '../../scripts/lib/daemons.js';

const FOLDERS = [...process.env.PATH.split(path.delimiter), path.resolve('.cache/geckodriver/bin')];

export const findProgram = (name) => FOLDERS.map((folder) => path.join(folder, name)).find(existsSync);

/** A test's options: it skips where a program is missing, except in CI. */
export function needing(...programs) {
  const missing = programs.filter((name) => !findProgram(name));
  const message = `Not installed: ${missing.join(', ')}. See .ci/run.`;
  if (missing.length > 0 && process.env.CI) throw new Error(message);
  return { skip: missing.length > 0 && message, timeout: 300_000 };
}

/**
 * Starts a browser through its WebDriver server, in a home folder that lasts for one test. Selenium is given the
 * server's address, so it never looks for a driver or downloads one.
 */
export async function startBrowser(t, { program, env, capabilities, prepare }) {
  const home = mkdtempSync(path.join(tmpdir(), 'browser-'));
  const browser = { restart: () => stop().then(start) };
  let server;

  async function start() {
    const [port] = await freePorts(1);
    const url = `http://127.0.0.1:${port}`;
    server = await startDaemon([...program, `--port=${port}`], `${url}/status`, { env: { ...env, HOME: home } });
    browser.driver = WebDriver.createSession(new Executor(new HttpClient(url)), new Capabilities(capabilities(home)));
    await browser.driver.getSession();
    await prepare?.(browser.driver);
  }
  async function stop() {
    await browser.driver?.quit().finally(server.stop);
  }

  t.after(() => stop().finally(() => rmSync(home, { recursive: true, force: true, maxRetries: 10 })));
  await start();
  return browser;
}
