import { birthDateProblem } from '@balise/contract/age';
import {
  type AnnouncementRequest,
  announcementRequestSchema,
  type AnnouncementStatus,
  etaSchema,
} from '@balise/contract/announcement';
import {
  type AnnouncementEvent,
  expiryOf,
  isActive,
  isFinal,
  nextState,
} from '@balise/contract/announcement-state';
import { type Department } from '@balise/contract/department';
import { genevaClock, MINUTE_MS } from '@balise/contract/geneva-time';

import { BackendError } from '@/api/backend';

interface Notice {
  request: AnnouncementRequest;
  secret: string;
  status: AnnouncementStatus;
}

const iso = (instant: number) => new Date(instant).toISOString();

/** The server's rules for notices, in memory. */
export function createNoticeDesk(departments: () => Department[], now: () => number) {
  const notices: Notice[] = [];
  const earlyCancels = new Set<string>();

  function timesFor(sentAt: number, etaMinutes: number) {
    const expectedAt = now() + etaMinutes * MINUTE_MS;
    return { expectedAt: iso(expectedAt), expiresAt: iso(expiryOf(sentAt, expectedAt)) };
  }

  function revise(notice: Notice, change: Partial<AnnouncementStatus>) {
    notice.status = { ...notice.status, ...change, revision: notice.status.revision + 1 };
    return notice.status;
  }

  function move(notice: Notice, event: AnnouncementEvent) {
    const state = nextState(notice.status.state, event) as AnnouncementStatus['state'];
    if (state === notice.status.state) return notice.status;
    const seenByStaff = state === 'received' || state === 'arrived';
    return revise(notice, {
      state,
      receivedAt: notice.status.receivedAt ?? (seenByStaff ? iso(now()) : null),
      delivery: seenByStaff ? 'delivered' : notice.status.delivery,
      endedAt: isFinal(state) ? iso(now()) : null,
    });
  }

  function find(id: string, secret: string) {
    for (const notice of notices) {
      if (Date.parse(notice.status.expiresAt) <= now()) move(notice, 'expire');
    }
    const found = notices.find(({ request, status }) => [request.id, status.serverId].includes(id));
    if (found && found.secret !== secret) throw new BackendError('not_found');
    return found;
  }

  function get(id: string, secret: string) {
    const found = find(id, secret);
    if (!found) throw new BackendError('not_found');
    return found;
  }

  function refusalOf(body: AnnouncementRequest) {
    const { birthDate, patientType, departmentId, installId, summary } = body;
    const expected = { patientType, ageBand: summary?.ageBand };
    const department = departments().find(({ id }) => id === departmentId);
    const today = genevaClock(now()).date;
    if (birthDateProblem(birthDate, today, expected)) return 'invalid_request';
    if (!department) return 'unknown_department';
    if (!department.acceptsAnnouncements) return 'department_not_accepting';
    const own = notices.filter(({ request }) => request.installId === installId);
    return own.some(({ status }) => isActive(status.state)) ? 'active_announcement_exists' : null;
  }

  function accept(body: unknown, secret: string) {
    const request = announcementRequestSchema.safeParse(body).data;
    if (!request) throw new BackendError('invalid_request');
    const repeated = find(request.id, secret);
    if (repeated) return repeated.status;
    const overtaken = earlyCancels.has(request.id + secret);
    const refusal = overtaken ? null : refusalOf(request);
    if (refusal) throw new BackendError(refusal);

    const number = String(notices.length + 1).padStart(4, '0');
    const status: AnnouncementStatus = {
      serverId: `00000000-0000-4000-8000-00000000${number}`,
      reference: `TEST${number}`,
      state: 'sent',
      revision: 1,
      ...timesFor(now(), request.etaMinutes),
      sentAt: iso(now()),
      receivedAt: null,
      endedAt: null,
      delivery: 'pending',
    };
    const notice = { request, secret, status };
    notices.push(notice);
    return overtaken ? move(notice, 'cancel') : status;
  }

  function delay(id: string, secret: string, etaMinutes: number) {
    if (!etaSchema.safeParse({ etaMinutes }).success) throw new BackendError('invalid_request');
    const notice = get(id, secret);
    if (isFinal(notice.status.state)) throw new BackendError('announcement_ended');
    return revise(notice, timesFor(Date.parse(notice.status.sentAt), etaMinutes));
  }

  function cancel(id: string, secret: string) {
    earlyCancels.add(id + secret);
    return move(get(id, secret), 'cancel');
  }

  return { notices, accept, get, delay, cancel, move };
}
