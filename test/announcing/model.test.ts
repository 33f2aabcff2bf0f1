import { isActive, isFinal } from '@balise/contract/announcement-state';
import fc from 'fast-check';

import { createHttpBackend } from '@/api/http-backend';

import { aDraft } from '../support/test-records';
import { aDepartment, startTestServer } from '../support/test-server';
import { createBadLine } from './bad-line';
import { createMortalPhone, idle } from './mortal-phone';

const seed = Number(process.env.MODEL_SEED ?? 144);
const numRuns = Number(process.env.MODEL_RUNS ?? 1000);

// The app's own ten seconds run out when a sequence says so, never by the machine's clock.
const mockDeadlines = [];
jest.mock('@/stores/deadline', () => ({
  withDeadline(ms, task) {
    const timer = jest.spyOn(globalThis, 'setTimeout');
    timer.mockImplementation((expire) => void mockDeadlines.push(expire));
    const result = jest.requireActual('@/stores/deadline').withDeadline(ms, task);
    timer.mockRestore();
    return result;
  },
}));

// Sequences take turns among many departments, so that a hospital's list stays short.
const departments = Array.from({ length: 100 }, (_, n) => aDepartment({ id: `site-${n}` }));

/** `wanted` is the user's side of the story: each notice they sent, by its note. */
function createWorld(server, run) {
  const department = departments[run % departments.length];
  const line = createBadLine(createHttpBackend(server.url));
  const hospital = server.hospital(department.id);
  const lastName = `Patient ${run}`;
  return {
    line,
    hospital,
    phone: createMortalPhone(line.backend),
    wanted: new Map(),
    taps: 0,
    draft: (note) => aDraft({ lastName, note }, { department }),
    listed: async () => (await hospital.list()).filter((notice) => notice.lastName === lastName),
  };
}

/** If the app died before it could confirm, either outcome is honest. */
function withdraw({ wanted, phone }, notice) {
  if (notice?.patient) wanted.set(notice.patient.note, phone.isDead() ? 'maybe' : 'no');
}

const withdrawing = (act) => async (world) => {
  const { current } = world.phone.notice();
  await act(world.phone);
  withdraw(world, current);
};

const staff = (action) => async (world) => {
  const notice = (await world.listed()).find(({ state }) => isActive(state));
  if (notice) await world.hospital[action](notice.serverId);
};

const network = (fate) => (world, pick) => world.line.decide(fate, pick);

/** Sending over a failed notice is how the user edits it. Every tap here is a double tap. */
async function send(world) {
  const { current, send } = world.phone.notice();
  const note = `Tap ${(world.taps += 1)}`;
  const [outcome] = await Promise.all([send(world.draft(note)), send(world.draft(note))]);
  if (outcome !== 'started' && outcome !== 'storage_failed') return;
  withdraw(world, current);
  world.wanted.set(note, outcome === 'started' ? 'yes' : 'no');
}

const STEPS = {
  send: [7, send],
  retry: [3, (world) => ((world.taps += 1), world.phone.notice().retry())],
  cancel: [3, withdrawing((phone) => phone.notice().cancel())],
  deleteAll: [1, withdrawing((phone) => phone.stores.deleteAll())],
  reinstall: [1, withdrawing((phone) => (phone.storage.uninstall(), phone.launch()))],
  delay: [2, ({ phone }, pick) => void phone.notice().delay(30 + pick)],
  poll: [2, ({ phone }) => void phone.notice().refresh()],
  dismiss: [1, ({ phone }) => phone.notice().dismiss()],
  restart: [2, ({ phone }) => phone.launch()],
  dieAfterWrites: [2, ({ phone }, pick) => (phone.storage.writesLeft = pick + 1)],
  toggleNetwork: [2, ({ phone }, pick) => phone.setOnline(pick > 1)],
  timeOut: [1, () => mockDeadlines.splice(0).forEach((expire) => expire())],
  acknowledge: [2, staff('received')],
  checkIn: [1, staff('arrived')],
  pass: [7, network('pass')],
  dropRequest: [2, network('dropRequest')],
  dropReply: [3, network('dropReply')],
  lateRequest: [3, network('lateRequest')],
  lateReply: [3, network('lateReply')],
};

const stepName = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))
);
const sequences = fc.array(fc.tuple(stepName, fc.nat(6)), { maxLength: 40, size: 'max' });

async function play(world, steps) {
  const { phone } = world;
  await phone.launch();
  for (const [name, pick] of [['send', 0], ...steps]) {
    const before = phone.notice().current;
    await STEPS[name][1](world, pick);
    await idle();
    if (phone.isDead()) await phone.launch();
    const after = phone.notice().current;
    expect(world.line.noticesSent()).toBeLessThanOrEqual(world.taps);
    if (!before || before.id !== after?.id) continue;
    expect(after.status?.revision ?? 0).toBeGreaterThanOrEqual(before.status?.revision ?? 0);
    expect(isFinal(before.state) && !isFinal(after.state)).toBe(false);
  }
}

/** Everything still under way arrives, newest first, and the phone polls once. Nobody taps. */
async function bringNetworkBack({ phone, line }) {
  phone.storage.writesLeft = Infinity;
  for (const wake of [() => phone.setOnline(true), () => phone.notice().refresh()]) {
    void wake();
    for (await idle(); line.isBusy(); await idle()) await line.decide('pass', 0);
  }
}

function expectAgreement({ phone, line, wanted }, listed) {
  const { current, cancelPending } = phone.notice();
  const notes = (notices) => notices.map(({ note }) => note);
  const active = notes(listed.filter(({ state }) => isActive(state)));
  const cancelled = notes(listed.filter(({ state }) => state === 'cancelled'));

  expect(active).toEqual(current && isActive(current.state) ? [current.patient.note] : []);
  expect(notes(listed)).toEqual([...new Set(notes(listed))]);
  expect(active.filter((note) => wanted.get(note) === 'no')).toEqual([]);
  expect(cancelled.filter((note) => wanted.get(note) === 'yes')).toEqual([]);
  expect(cancelPending).toBe(false);
  expect(['not_found', 'announcement_ended']).toEqual(expect.arrayContaining(line.refusals));

  const twin = listed.find(({ serverId }) => serverId === current?.status?.serverId);
  if (twin) {
    const { revision, expectedAt, reference } = current.status;
    expect(twin).toMatchObject({ state: current.state, revision, expectedAt, reference });
  }
  const holdsName = [...phone.storage.secure.values()].join().includes('Patient ');
  expect(holdsName).toBe(current !== null && !isFinal(current.state));
}

let server;
beforeAll(async () => {
  jest.spyOn(console, 'log').mockImplementation();
  server = await startTestServer({
    departments,
    NOTICES_PER_HOUR_PER_ADDRESS: 1e6,
    NOTICES_PER_HOUR_PER_INSTALL: 1e6,
    EARLY_CANCELS_PER_HOUR_PER_ADDRESS: 1e6,
    REQUESTS_PER_MINUTE_PER_ADDRESS: 1e6,
  });
});
afterAll(() => server.close());

test('phone and hospital agree once the network is back, whatever went wrong', async () => {
  const endings = new Set();
  let runs = 0;
  const agree = fc.asyncProperty(sequences, async (steps) => {
    const world = createWorld(server, (runs += 1));
    try {
      await play(world, steps);
      await bringNetworkBack(world);
      expectAgreement(world, await world.listed());
      endings.add(world.phone.notice().current?.state ?? 'none');
    } finally {
      world.phone.stop();
    }
  });
  await fc.assert(agree, { seed, numRuns });
  expect(endings).toEqual(new Set(['none', 'failed', 'sent', 'received', 'arrived', 'cancelled']));
}, 600_000);
