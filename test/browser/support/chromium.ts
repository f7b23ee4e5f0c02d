import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  );
  const found = process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on the path. Install it, or set CHROMIUM_PATH.');
  return found;
}

const DISABLED_FEATURES = [
  // Preloading the address bar's popups costs 1.5 s of CPU for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features flag, so these repeat Playwright's defaults.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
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
