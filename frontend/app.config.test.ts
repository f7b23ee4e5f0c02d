import { execFileSync } from 'node:child_process';

// Introspection applies every config plugin, as prebuild does, without writing the native projects.
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }
  )
)._internal.modResults;

test('iOS asks only for the camera and photos', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('iOS needs no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('the Android manifest declares only permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the AsyncStorage size limit is raised on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});
