import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../package.json';
import { type App } from './app';
import { problemResponse } from './problem';

export const WITH_SECRET = [{ secret: [] }];
export const WITH_HOSPITAL_KEY = [{ hospitalKey: [] }];

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Balise', version },
      components: {
        securitySchemes: {
          secret: { type: 'http', scheme: 'bearer', description: 'Made by the phone' },
          hospitalKey: { type: 'http', scheme: 'bearer', description: 'One department’s key' },
        },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response ?? {}), default: problemResponse };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
