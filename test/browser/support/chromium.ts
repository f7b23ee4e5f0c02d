import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    folders.map((folder) => path.join(folder, name))
  );
  const found = process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on the path. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};
