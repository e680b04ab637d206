import { LIMITS } from '@astro/contract';
import helmet from '@fastify/helmet';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { sendRefusal } from './refusals';
import { SECURITY_HEADERS } from './security';

/** Closing waits for requests, but not for the open connections that browsers keep: those would hold it a minute. */
function hangUpWhenDone(app: FastifyInstance): void {
  let running = 0;
  let closing = false;
  const hangUp = (): void => void (closing && running === 0 && app.server.closeAllConnections());

  app.server.on('request', (_request, response) => {
    running++;
    response.once('close', () => {
      running--;
      hangUp();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    hangUp();
  });
}

/** A Fastify server with no routes yet, and all that they have in common. */
export async function createServer({ log, settings }: Context): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: log,
    // Fastify's own lines hold the URL, and with it ids and searches for birthplaces.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    trustProxy: settings.TRUST_PROXY ?? false,
    frameworkErrors: sendRefusal,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);

  // Many clients send the JSON header on every call, also on those with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : void parseJson(request, body, done),
  );

  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    done();
  });

  hangUpWhenDone(app);
  await app.register(helmet, SECURITY_HEADERS);
  return app;
}
