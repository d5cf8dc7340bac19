import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const DEV_DIRECTORY = path.join(__dirname, '..');

/** Runs the Expo CLI on the dev workspace, without access to Expo's servers. */
export function spawnExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}
