import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const MOBILE = fileURLToPath(new URL('../mobile', import.meta.url));

/** Runs the Expo command line on the app, with no calls to Expo's own services. */
export function expo(...args) {
  const cli = createRequire(`${MOBILE}/`).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, ...args], {
    cwd: MOBILE,
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
