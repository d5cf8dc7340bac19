import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

const EXPO_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo');

/** Runs the Expo CLI offline. Throws, with its output, when it fails. */
export function runExpo(args: string[], projectDirectory: string): void {
  execFileSync(EXPO_CLI_PATH, args, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
