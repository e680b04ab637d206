#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { StartError } from './errors';
import { readSettings } from './settings';
import { VERSION } from './version';

const HELP = `Usage: astrology-guidance [command] [options]

Commands:
  serve          Serve the API and the web app, and run background jobs (the default)
  worker         Run background jobs only
  alerts         Run the daily alert job once, send its mails and exit

Options:
  --no-worker    With serve: leave background jobs to another process
  -h, --help     Show this help
  -v, --version  Show the version

Settings, from the environment:
  PORT, HOST             Where to listen (3000, 127.0.0.1)
  DATA_DIR               The embedded database's folder (the user's data folder)
  DATABASE_URL           PostgreSQL, in place of the embedded database
  SMTP_URL, MAIL_FROM    Outgoing mail (printed here when unset; required in production)
  AI_BASE_URL, AI_MODEL, AI_API_KEY
                         A chat-completions endpoint in OpenAI's format
  AI_PROVIDER            model, builtin or standin (model with AI_BASE_URL, else builtin)
  AI_TIMEOUT_MS          The limit on one answer (30000)
  AI_DAILY_CALLS         Model calls a day for the whole service (5000)
  RATE_LIMIT_PER_MINUTE  Requests for each account, and codes an hour for each IP address (600)
  TRUST_PROXY            Addresses or ranges of your proxies, such as "loopback, 10.0.0.0/8"
  WEB_DIR                The web build's folder
  LOG_LEVEL              silent, error, warn, info or debug (warn)

One process at a time can use the embedded database: stop the server before
running "worker" or "alerts" on it. On PostgreSQL they can all run together.`;

const OPTIONS = {
  'no-worker': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

const COMMANDS = ['serve', 'worker', 'alerts'];

const usageError = (cause: string): StartError => new StartError(`${cause}\nSee astrology-guidance --help.`);

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw usageError((error as Error).message);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);
  const command = positionals.join(' ') || 'serve';
  if (!COMMANDS.includes(command)) throw usageError(`There is no command "${command}".`);
  const settings = readSettings(process.env);

  // Loaded only now, so that help and a wrong setting are answered at once.
  const { openContext } = await import('./context');
  const { runAlerts, serve, work } = await import('./commands');
  const context = await openContext(settings);
  try {
    if (command === 'serve') await serve(context, { worker: !values['no-worker'] });
    else await (command === 'worker' ? work : runAlerts)(context);
  } finally {
    await context.close();
  }
}

await main().catch((error: unknown) => {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
});
