import { expireOverdue } from '../announcements/announcements';
import { eraseIdentities, forgetOldNotices } from '../announcements/retention';
import { type Context } from '../context';
import { forgetOldDevices } from '../devices/devices';
import { markUncollected } from '../intake/stall';
import { startJob } from '../lib/job';
import { forgetOldQuotas } from '../limits/quota';
import { forgetOldReadings } from '../occupancy/readings';

const SWEEPS = [
  { name: 'deadlines', every: 1, steps: [markUncollected, expireOverdue] },
  { name: 'erasure', every: 1, steps: [eraseIdentities] },
  {
    name: 'housekeeping',
    every: 12,
    steps: [forgetOldQuotas, forgetOldNotices, forgetOldDevices, forgetOldReadings],
  },
];

/** What time does to stored data. Every instance runs all of it. Returns a way to stop. */
export function startSweeps(context: Context): () => Promise<unknown> {
  const { log, settings } = context;
  const jobs = SWEEPS.map(({ name, every, steps }) =>
    startJob({ name, log, everyMs: every * settings.SWEEP_SECONDS * 1000 }, async () => {
      for (const step of steps) await step(context);
    })
  );
  for (const job of jobs) void job.run();
  return () => Promise.all(jobs.map((job) => job.stop()));
}
