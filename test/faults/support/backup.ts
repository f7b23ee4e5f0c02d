import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

// These are the steps of docs/deploy.md. A backup directory holds `database.dump` and `files/`.

export async function createBackup(directory: string, databaseUrl: string, filesDir: string) {
  const dumpPath = path.join(directory, 'database.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  await cp(filesDir, path.join(directory, 'files'), { recursive: true });
}

/** The database at `databaseUrl` must be empty. */
export async function restoreDatabase(directory: string, databaseUrl: string) {
  const dumpPath = path.join(directory, 'database.dump');
  await runCommand('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, dumpPath]);
}

export function restoreFiles(directory: string, filesDir: string) {
  return cp(path.join(directory, 'files'), filesDir, { recursive: true });
}
