import {
  announcementRequestSchema,
  announcementStatusSchema,
  etaSchema,
} from '@balise/contract/announcement';
import * as z from 'zod';

import { type Context } from '../context';
import { type App } from '../http/app';
import { callerOf } from '../http/credentials';
import { WITH_SECRET } from '../http/openapi';
import { ProblemError } from '../http/problem';
import { acceptNotice } from './accept';
import { changeNotice, readStatus } from './announcements';
import { cancelNotice } from './cancel';
import { arriveIn } from './changes';
import { createNoticeInserter } from './insert';
import { ofPhone } from './lookup';

// A repeat or a cancel is never refused for rate. Quotas bound what these two calls can store.
const NO_REQUEST_LIMIT = { rateLimit: false } as const;

const oneNotice = {
  security: WITH_SECRET,
  params: z.object({ serverId: z.string() }),
  response: { 200: announcementStatusSchema },
};

/** `deliverTo` is called once a message for that department is committed. */
export function serveAnnouncements(
  app: App,
  context: Context,
  deliverTo: (departmentId: string) => void
): void {
  const insertNotice = createNoticeInserter(context);

  app.post(
    '/announcements',
    {
      config: NO_REQUEST_LIMIT,
      schema: {
        summary: 'Send a notice. A repeat of its id gets the stored one',
        security: WITH_SECRET,
        body: announcementRequestSchema,
        response: { 200: announcementStatusSchema, 201: announcementStatusSchema },
      },
    },
    async (request, reply) => {
      const caller = callerOf(request);
      const { created, status } = await acceptNotice(context, insertNotice, request.body, caller);
      if (created) deliverTo(request.body.departmentId);
      reply.code(created ? 201 : 200);
      return status;
    }
  );

  app.get(
    '/announcements/:serverId',
    { schema: { ...oneNotice, summary: 'Read a notice’s status' } },
    (request) => readStatus(context, ofPhone(request.params.serverId, callerOf(request).secretHash))
  );

  app.patch(
    '/announcements/:serverId',
    { schema: { ...oneNotice, summary: 'Give a new ETA, counted from now', body: etaSchema } },
    async (request) => {
      const lookup = ofPhone(request.params.serverId, callerOf(request).secretHash);
      const [row] = await changeNotice(context, lookup, arriveIn(request.body.etaMinutes));
      if (row?.department_id) deliverTo(row.department_id);
      const status = await readStatus(context, lookup);
      if (status.endedAt) {
        throw new ProblemError('announcement_ended', `This notice has ended: ${status.state}.`);
      }
      return status;
    }
  );

  app.post(
    '/announcements/:serverId/cancel',
    {
      config: NO_REQUEST_LIMIT,
      schema: { ...oneNotice, summary: 'Cancel a notice, by the server’s id or the phone’s' },
    },
    async (request) => {
      const caller = callerOf(request);
      deliverTo(await cancelNotice(context, request.params.serverId, caller));
      return readStatus(context, ofPhone(request.params.serverId, caller.secretHash));
    }
  );
}
