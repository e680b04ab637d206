import { idSchema } from '@astro/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';

export type Api = Parameters<FastifyPluginAsyncZod>[0];

/** A feature's routes, relative to the API's base. Each has a scope of its own for plugins and hooks. */
export type Routes = (api: Api, context: Context) => void | Promise<void>;

export const idParams = z.object({ id: idSchema });

export const NO_CONTENT = { 204: z.undefined() };
