import { spawnSync } from 'node:child_process';
import path from 'node:path';

/**
 * Runs the Expo CLI with no account, network call or telemetry, and exits if it fails.
 * @param {string[]} args
 * @param {Record<string, string>} [settings] Environment variables.
 */
export function runExpo(args, settings = {}) {
  const { status } = spawnSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1', ...settings },
  });
  if (status !== 0) process.exit(status ?? 1);
}
