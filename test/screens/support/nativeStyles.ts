import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

export { getWarnings as getUnsupportedClasses } from 'react-native-css-interop/test';

/** Applies `className` through NativeWind's native runtime in every test of the calling file. */
export function enableNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
    {
      cwd: path.join(__dirname, '../../../frontend'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    }
  );
  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  });
}
