// Runs `expo export` with no network calls, on any shell.
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  }
);

process.exitCode = status ?? 1;
