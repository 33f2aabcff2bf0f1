import { deviceSchema } from '@balise/contract/device';
import * as z from 'zod';

import { type Context } from '../context';
import { type App } from '../http/app';
import { callerOf } from '../http/credentials';
import { WITH_SECRET } from '../http/openapi';
import { deleteDevice, saveDevice } from './devices';

const oneDevice = {
  security: WITH_SECRET,
  params: z.object({ installId: z.uuid() }),
  response: { 204: z.undefined().meta({ description: 'Done' }) },
};

export function serveDevices(app: App, context: Context): void {
  app.put(
    '/devices/:installId',
    { schema: { ...oneDevice, summary: 'Register an install’s push token', body: deviceSchema } },
    async (request, reply) => {
      const { params, body } = request;
      await saveDevice(context, params.installId, body.pushToken, callerOf(request));
      reply.code(204);
    }
  );

  app.delete(
    '/devices/:installId',
    { schema: { ...oneDevice, summary: 'Forget an install’s push token' } },
    async (request, reply) => {
      await deleteDevice(context, request.params.installId, callerOf(request));
      reply.code(204);
    }
  );
}
