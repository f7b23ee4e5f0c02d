import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitForPort } from './ports';

interface ExpoOptions {
  apiUrl: string;
  port: number;
  onNetwork: boolean;
}

/** Resolves with Expo's stop function once it is listening. If Expo exits, so does this process. */
export async function startExpo({
  apiUrl,
  port,
  onNetwork,
}: ExpoOptions): Promise<() => Promise<void>> {
  const flags = [onNetwork ? '--lan' : '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...flags], {
    cwd: path.join(__dirname, 'app'),
    // With the keyboard, Expo would keep Ctrl-C to itself.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const exited = once(expo, 'exit');
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('exit', () => expo.kill());
  await waitForPort(port);

  return async () => {
    expo.kill();
    await exited;
  };
}
