// Runs the unit, API and browser tests, then the app's under the ios and android presets.
import { browserPath } from './browser.mjs';
import { run } from './run.mjs';

run('npx', ['vitest', 'run'], { env: { CHROMIUM_PATH: browserPath() } });
run('npm', ['test', '--workspace=app']);
