// Writes .br and .gz variants of the web app's files, at levels that are too slow to use per request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { WEB_APP_DIR } from '../src/common/paths';
import { exitWithError } from '../src/common/process';

const COMPRESSIBLE_FILE = /\.(js|css|html|json|svg|ttf|ico)$/;

async function compressFile(file: string): Promise<void> {
  const bytes = await readFile(file);
  const gzipOptions = { level: constants.Z_BEST_COMPRESSION };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, gzipOptions));
}

async function compressDirectory(directory: string): Promise<void> {
  const names = await readdir(directory, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE_FILE.test(name));
  await Promise.all(files.map((name) => compressFile(path.join(directory, name))));
}

compressDirectory(process.argv[2] ?? WEB_APP_DIR).catch(exitWithError);
