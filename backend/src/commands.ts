import type { FastifyInstance } from 'fastify';
import { runAlertsOnce } from './alerts/daily';
import { buildApp } from './app';
import type { Context } from './context';
import { StartError } from './errors';
import { hasWebBuild } from './http/web';
import { startWorker } from './jobs/worker';

/** Resolves at SIGTERM or Ctrl-C. Later ones are ignored, since npm passes on the one that the terminal sent. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function listen(app: FastifyInstance, { settings: { HOST, PORT } }: Context): Promise<string> {
  await app.ready();
  return app.listen({ host: HOST, port: PORT }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Choose another with the setting PORT.`
        : `Cannot listen on ${HOST}, port ${PORT} (${code}). Check the settings HOST and PORT.`,
    );
  });
}

export async function serve(context: Context, { worker }: { worker: boolean }): Promise<void> {
  const { WEB_DIR, SMTP_URL } = context.settings;
  const app = await buildApp(context);
  try {
    const address = await listen(app, context);
    const stopped = stopSignal();
    if (worker) await startWorker(context);

    console.log(`Astrology Guidance is at ${address}`);
    if (!hasWebBuild(WEB_DIR)) console.log(`There is no web build in ${WEB_DIR}, so only the API is served.`);
    if (!SMTP_URL) console.log('Sign-in codes and other mail are printed here, since SMTP_URL is not set.');
    await stopped;
    console.log('Stopping, once running answers have finished.');
  } finally {
    await app.close();
  }
}

export async function work(context: Context): Promise<void> {
  const stopped = stopSignal();
  await startWorker(context);
  console.log('The worker is running.');
  await stopped;
}

export async function runAlerts(context: Context): Promise<void> {
  const { rules, hits, failed, mails, pushes, waiting } = await runAlertsOnce(context);
  console.log(`Rules read: ${rules}. New hits: ${hits}. Mails sent: ${mails}. Pushes sent: ${pushes}.`);
  if (waiting > 0) console.error(`Mails or pushes not sent yet: ${waiting}. The next run tries them again.`);
  if (failed > 0) console.error(`Rules that failed: ${failed}. The log names them.`);
  if (waiting + failed > 0) process.exitCode = 1;
}
