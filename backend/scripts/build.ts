import path from 'node:path';
import { buildSync } from 'esbuild';

// The bundle holds its libraries, so it runs without node_modules.
buildSync({
  absWorkingDir: path.join(__dirname, '..'),
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/admin.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // graphile-worker would load it only to read a configuration file, and we have none.
  external: ['typescript'],
  logLevel: 'warning',
});
