// Serves the backend on the local network beside Expo's dev server. The app looks for the backend on the dev server's host.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { EXPO_ENV, ROOT } from './run.mjs';

const PORT = process.env.PORT ?? '3000';

const backend = spawn(process.execPath, ['--import', 'tsx', 'backend/src/cli.ts'], {
  cwd: ROOT,
  env: { HOST: '0.0.0.0', ...process.env, PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo reads PORT too, and must not take the backend's. Headless mode would hide the QR code.
const { PORT: _port, ...env } = process.env;
const { EXPO_UNSTABLE_HEADLESS: _headless, ...expoEnv } = EXPO_ENV;
const expo = spawn(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'start', '--go'], {
  cwd: join(ROOT, 'app'),
  env: { ...expoEnv, ...env, API_PORT: PORT },
  stdio: 'inherit',
});

const children = [backend, expo];
const stop = () => children.forEach((child) => child.kill());
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
process.on('SIGINT', stop).on('SIGTERM', stop);
