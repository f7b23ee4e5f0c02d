import { execSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_URL } from '../../support/database';

const ROOT = path.join(__dirname, '../../..');
const NOT_SOURCE = /^(\.|node_modules$|dist$|ios$|android$)|\.test\.tsx?$/;

function newestChange(entry: string): number {
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(entry).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => newestChange(path.join(entry, name))));
}

export function buildIfStale(workspace: string, outputName: string, ...otherSources: string[]) {
  const output = path.join(ROOT, workspace, 'dist', outputName);
  const sources = [workspace, ...otherSources, 'core', 'package-lock.json'].map((name) =>
    path.join(ROOT, name)
  );
  if (newestChange(output) > Math.max(...sources.map(newestChange))) return;

  process.stdout.write(`Building ${workspace}\n`);
  const startedAt = new Date();
  execSync(`npm run build --workspace ${workspace}`, {
    cwd: ROOT,
    stdio: 'pipe',
    encoding: 'utf8',
  });
  // A file saved during the build may have missed it.
  utimesSync(output, startedAt, startedAt);
}

export default function globalSetup() {
  if (DATABASE_URL) buildIfStale('backend', 'main.js');
  else if (process.env.CI === 'true') throw new Error('In CI the browser tests need DATABASE_URL.');
  else {
    process.stderr.write(
      'Skipped without DATABASE_URL: the production server, PostgreSQL and SMTP. Browser tests run on the in-memory server.\n'
    );
  }
  buildIfStale('frontend', 'index.html');
}
