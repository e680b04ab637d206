// npm runs this before it packs the project, and when it installs it from a git URL.
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

const {
  npm_config_global: isGlobal,
  npm_config_global_prefix: prefix = '',
  npm_package_name: name = '',
} = process.env;

// Under `npm install --global <git URL>`, npm passes `--global` on to the install that should prepare its temporary
// clone. That one then fetches no dependency, and leaves a link to the clone where the package is about to go.
if (isGlobal && process.env._PACOTE_NO_PREPARE_) {
  const target = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (
    lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink() &&
    realpathSync(target) === realpathSync(ROOT)
  ) {
    unlinkSync(target);
    mkdirSync(target);
  }
}

run('npm', ['run', '--silent', 'setup'], { env: { npm_config_global: 'false' }, stdio: ['ignore', 2, 2] });
