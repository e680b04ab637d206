import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { alertRoutes } from './alerts/routes';
import { accountRoutes } from './auth/account-routes';
import { requireSession } from './auth/authenticate';
import { signInRoutes } from './auth/sign-in-routes';
import { chatRoutes } from './chat/routes';
import type { Context } from './context';
import { ApiError } from './errors';
import type { Api, Routes } from './http/routes';
import { createServer } from './http/server';
import { OPENAPI, serviceRoutes } from './http/service-routes';
import { serveWebBuild } from './http/web';
import { matchRoutes } from './matches/routes';
import { placeRoutes } from './places/routes';
import { outlookRoutes } from './outlook/routes';
import { profileRoutes } from './profiles/routes';

const OPEN_ROUTES: Routes[] = [serviceRoutes, signInRoutes];

/** These find the caller in `request.user`. */
const SIGNED_IN_ROUTES: Routes[] = [
  accountRoutes,
  matchRoutes,
  placeRoutes,
  profileRoutes,
  outlookRoutes,
  chatRoutes,
  alertRoutes,
];

/** The API under /api, and the web build around it. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = await createServer(context);
  await app.register(swagger, OPENAPI);

  const mount = (parent: Api, features: Routes[]): void => {
    for (const routes of features) parent.register(async (scope: Api) => routes(scope, context));
  };

  await app.register(
    async (api: Api) => {
      api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
      mount(api, OPEN_ROUTES);
      api.register(async (signedIn: Api) => {
        requireSession(signedIn, context);
        mount(signedIn, SIGNED_IN_ROUTES);
      });
      // Keeps an unknown route of the API from the web build's catch-all.
      api.all('/*', { schema: { hide: true } }, () => {
        throw new ApiError('not_found', { message: 'There is no such route.' });
      });
    },
    { prefix: '/api' },
  );

  await serveWebBuild(app, context.settings.WEB_DIR);
  return app;
}
