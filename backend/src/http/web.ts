import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

/** Expo puts the hash of a file's content in its name, so that such a file never changes. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** A path whose last part has no extension is a screen, which the app's own router draws. */
const SCREEN = /^[^?]*\/[^.?/]*(\?|$)/;

export const hasWebBuild = (folder: string): boolean => existsSync(join(folder, 'index.html'));

export async function serveWebBuild(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    if (!['GET', 'HEAD'].includes(method) || !SCREEN.test(url) || !hasWebBuild(folder)) {
      throw new ApiError('not_found', { message: 'There is no such page.' });
    }
    return reply.sendFile('index.html');
  });
}
