import { spawn } from 'node:child_process';
import { copyFileSync } from 'node:fs';

const PUBLIC_DIRECTORY = 'dev/public';

/** Serves the phone bundles and the browser preview from one Expo CLI process, which receives this script's arguments. */
function startDevServer(): void {
  copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), `${PUBLIC_DIRECTORY}/canvaskit.wasm`);

  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    // Offline mode only skips requests to Expo's servers; phones on the local network still connect.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => expo.kill());
}

startDevServer();
