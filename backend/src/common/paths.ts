import path from 'node:path';

// This file runs from backend/src/common as source, and from backend/dist inside the bundle.
const BACKEND_DIR = path.resolve(__dirname, path.basename(__dirname) === 'dist' ? '..' : '../..');

export const MIGRATIONS_DIR = path.join(BACKEND_DIR, 'migrations');
export const WEB_APP_DIR = path.join(BACKEND_DIR, '../frontend/dist');

/** A file of the bundled data in backend/data. */
export function dataPath(...parts: string[]): string {
  return path.join(BACKEND_DIR, 'data', ...parts);
}
