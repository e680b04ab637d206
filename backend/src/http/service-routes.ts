import type { SwaggerOptions } from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { VERSION } from '../version';
import type { Routes } from './routes';

export const OPENAPI: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Astrology Guidance',
      version: VERSION,
      description:
        'Send the IANA zone of the device as `X-Time-Zone`. ' +
        'An error is `{"error": {"code", "message", "fields"?}}`.',
    },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  },
  transform: jsonSchemaTransform,
};

const healthSchema = z.object({ status: z.literal('ok'), version: z.string() });

export const serviceRoutes: Routes = (api, { db }) => {
  api.get('/health', { schema: { response: { 200: healthSchema } } }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const, version: VERSION };
  });

  api.get('/openapi.json', () => api.swagger());
};
