import { spawn, type IOType } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const CLIENT_DIR = path.join(import.meta.dirname, 'client');

/** Runs an Expo command on the app with its stand-ins. With no API address, the web app calls its own origin. */
export function runExpo(command: string[], apiUrl = '', output: IOType = 'inherit') {
  const cli = createRequire(path.join(CLIENT_DIR, 'package.json')).resolve('expo/bin/cli');
  const defaults = {
    // Nothing here needs an Expo account or the network.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
  // Compiling makes much short-lived garbage, which a larger young generation collects in less time.
  const child = spawn(process.execPath, ['--max-semi-space-size=64', cli, ...command], {
    cwd: CLIENT_DIR,
    stdio: ['inherit', output, output],
    env: { ...defaults, ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
  process.once('exit', () => child.kill());
  return child;
}

/** Expo's dev server. It shares this terminal, so its keys and QR code work. */
export function startExpo(port: number, apiUrl: string) {
  const child = runExpo(['start', '--port', String(port)], apiUrl);
  const exited = once(child, 'exit');
  const answers = () => fetch(`http://localhost:${port}/status`).then(Boolean, () => false);
  return {
    exited,
    /** False if it ended without ever answering. */
    started: async () => {
      while (child.exitCode === null && child.signalCode === null) {
        if (await answers()) return true;
        await setTimeout(200);
      }
      return false;
    },
    stop: async () => {
      child.kill();
      await exited;
    },
  };
}
