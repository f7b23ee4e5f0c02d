import { execFile, execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const BACKEND_DIRECTORY = path.join(__dirname, '../../backend');

export const WEB_SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';

function runBackendScript(script: string, ...args: string[]) {
  execFileSync(process.execPath, [require.resolve('tsx/cli'), `scripts/${script}`, ...args], {
    cwd: BACKEND_DIRECTORY,
  });
}

/** Builds a release in a temporary directory without node_modules. Its web app is a two-file stub. */
export function buildRelease() {
  const root = mkdtempSync(path.join(tmpdir(), 'dayfarer-release-'));
  const outputDirectory = path.join(root, 'backend/dist');
  runBackendScript('build.ts', outputDirectory);
  for (const name of ['data', 'migrations']) {
    cpSync(path.join(BACKEND_DIRECTORY, name), path.join(root, 'backend', name), {
      recursive: true,
    });
  }

  const webAppDirectory = path.join(root, 'frontend/dist');
  mkdirSync(webAppDirectory, { recursive: true });
  writeFileSync(path.join(webAppDirectory, 'index.html'), '<title>Dayfarer</title>');
  writeFileSync(path.join(webAppDirectory, WEB_SCRIPT), 'start();');
  runBackendScript('compressWebApp.ts', webAppDirectory);

  const adminEntry = path.join(outputDirectory, 'admin.js');
  return {
    serverEntry: path.join(outputDirectory, 'main.js'),
    workerEntry: path.join(outputDirectory, 'worker.js'),
    webAppDirectory,
    runAdmin: (env, ...args: string[]) =>
      promisify(execFile)(process.execPath, [adminEntry, ...args], { env }),
    remove: () => rmSync(root, { recursive: true }),
  };
}
