// Runs `expo export` with no network calls, on any shell.
const { spawnSync } = require('node:child_process');
const { availableParallelism } = require('node:os');

// Metro's default is one worker on two cores.
const maxWorkers = String(Math.min(availableParallelism(), 6));

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--max-workers',
    maxWorkers,
    ...process.argv.slice(2),
  ],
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
