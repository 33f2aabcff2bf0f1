import { announcementStatusSchema } from '@balise/contract/announcement';
import * as z from 'zod';

import { changeNotice, readStatus } from '../announcements/announcements';
import { onEvent } from '../announcements/changes';
import { atDesk } from '../announcements/lookup';
import { type Context } from '../context';
import { requireHospitalKey } from '../hospital-keys/authenticate';
import { type App } from '../http/app';
import { WITH_HOSPITAL_KEY } from '../http/openapi';
import { collectNotices, listedNoticeSchema } from './collect';

const STAFF_ACTIONS = [
  { path: 'received', event: 'acknowledge', summary: 'Say that staff have seen a notice' },
  { path: 'arrived', event: 'checkIn', summary: 'Say that the patient has checked in' },
] as const;

export function serveHospitalNotices(app: App, context: Context): void {
  const preParsing = requireHospitalKey(context);

  app.get(
    '/hospital/announcements',
    {
      preParsing,
      // A HEAD request would count as delivery and deliver nothing.
      exposeHeadRoute: false,
      schema: {
        summary: 'Collect the department’s notices, oldest first',
        security: WITH_HOSPITAL_KEY,
        response: { 200: z.array(listedNoticeSchema) },
      },
    },
    ({ departmentId }) => collectNotices(context, departmentId)
  );

  for (const { path, event, summary } of STAFF_ACTIONS) {
    app.post(
      `/hospital/announcements/:id/${path}`,
      {
        preParsing,
        schema: {
          summary,
          security: WITH_HOSPITAL_KEY,
          params: z.object({ id: z.string().meta({ description: 'Its serverId or reference' }) }),
          response: { 200: announcementStatusSchema },
        },
      },
      async ({ departmentId, params }) => {
        const lookup = atDesk(departmentId, params.id);
        await changeNotice(context, lookup, onEvent(event));
        return readStatus(context, lookup);
      }
    );
  }
}
