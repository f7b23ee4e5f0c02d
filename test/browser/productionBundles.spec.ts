import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { DATABASE_URL } from '../support/database';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PHONE_BUNDLES_DIRECTORY = 'frontend/.expo/phones/_expo/static/js';

// The app's bundles have no source maps, so string literals identify the code of dev/app.
const DEV_APP_LITERALS = ['/dev/logins', '/dev/sessions', 'local-store'];

function readScripts(directory: string) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory)
    .filter((fileName) => /\.(js|tsx?)$/.test(fileName))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'))
    .join('\n');
}

function findDevLiterals(code: string) {
  return DEV_APP_LITERALS.filter((literal) => code.includes(literal));
}

function expectProductionApp(bundleDirectory: string) {
  const code = readScripts(bundleDirectory);
  expect(code.includes('/sync/pull'), 'the directory contains the app').toBe(true);
  expect(findDevLiterals(code)).toEqual([]);
}

test('the dev app contains every literal that identifies it', () => {
  expect(findDevLiterals(readScripts('dev/app'))).toEqual(DEV_APP_LITERALS);
});

test('the web bundle contains no dev code', () => {
  expectProductionApp('frontend/dist/_expo/static/js/web');
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains no dev code`, () => {
    const isBuilt = existsSync(path.join(ROOT_DIRECTORY, PHONE_BUNDLES_DIRECTORY));
    test.skip(
      !isBuilt && process.env.CI !== 'true',
      'It needs `npm run build:phones -w frontend`.'
    );
    expectProductionApp(`${PHONE_BUNDLES_DIRECTORY}/${platform}`);
  });
}

test('the server bundle is built from backend, core and libraries only', () => {
  test.skip(!DATABASE_URL, 'The server is built only when DATABASE_URL is set.');
  const outputDirectory = path.join(ROOT_DIRECTORY, 'backend/dist');
  const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, 'main.js.map'), 'utf8'));

  const topDirectories = sources.map((source: string) => {
    const sourcePath = path.relative(ROOT_DIRECTORY, path.join(outputDirectory, source));
    return sourcePath.split(path.sep)[0];
  });
  expect(new Set(topDirectories)).toEqual(new Set(['backend', 'core', 'node_modules']));
});
