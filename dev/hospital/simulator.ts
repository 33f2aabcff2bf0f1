import { setTimeout } from 'node:timers/promises';

import { type AnnouncementStatus } from '@balise/contract/announcement';
import { HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';
import { isOpenAt } from '@balise/contract/opening-hours';

import { type DepartmentRecord } from '../../server/departments/department-file';
import { crowdingAt } from './crowding';
import { DEMO_DEPARTMENTS, testKeyOf } from './demo-departments';

const ROUND_MS = 2000;
const ACKNOWLEDGE_AFTER_MS = 4000;
const HISTORY_MS = 3 * HOUR_MS;
const HISTORY_STEP_MS = 5 * MINUTE_MS;

/** The current minute, after every fifth one that was missed in the last three hours. */
function timesToReport(reportedUntil: number): number[] {
  const thisMinute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const times = [];
  for (let time = thisMinute - HISTORY_MS; time <= thisMinute; time += MINUTE_MS) {
    if (time === thisMinute || time % HISTORY_STEP_MS === 0) times.push(time);
  }
  return times.filter((time) => time > reportedUntil);
}

/** Returns one round of a department's work: report the wait, then see to the notices. */
function simulateDepartment(apiUrl: string, { id, schedule }: DepartmentRecord) {
  let reportedUntil = 0;

  async function call(method: string, path: string, body?: object): Promise<unknown> {
    const response = await fetch(`${apiUrl}/hospital${path}`, {
      method,
      headers: { authorization: `Bearer ${testKeyOf(id)}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(15_000),
    });
    if (!response.ok) throw new Error(`${method} /hospital${path}: ${await response.text()}`);
    return response.json();
  }

  return async () => {
    for (const time of timesToReport(reportedUntil)) {
      if (isOpenAt(schedule, time)) await call('PUT', '/occupancy', crowdingAt(id, time));
      reportedUntil = time;
    }
    const notices = (await call('GET', '/announcements')) as AnnouncementStatus[];
    for (const { serverId, state, sentAt, expectedAt } of notices) {
      if (state === 'sent' && Date.now() >= Date.parse(sentAt) + ACKNOWLEDGE_AFTER_MS) {
        await call('POST', `/announcements/${serverId}/received`);
      } else if (state === 'received' && Date.now() >= Date.parse(expectedAt)) {
        await call('POST', `/announcements/${serverId}/arrived`);
      }
    }
  };
}

/** Plays every demo hospital through the hospital calls. Resolves once the history is posted. */
export async function startSimulator(apiUrl: string): Promise<{ stop(): Promise<void> }> {
  const rounds = DEMO_DEPARTMENTS.map((department) => simulateDepartment(apiUrl, department));
  await Promise.all(rounds.map((round) => round()));

  const stopping = new AbortController();
  const pause = () => setTimeout(ROUND_MS, true, { signal: stopping.signal }).catch(() => false);
  const running = (async () => {
    // What fails while the server restarts is made up for in a later round.
    while (await pause()) await Promise.allSettled(rounds.map((round) => round()));
  })();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
