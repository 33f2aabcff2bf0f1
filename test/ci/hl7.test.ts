import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { AWKWARD_NOTE, linkedTo, phoneOf, SUMMARY, untilDelivery } from '../server/support';

// Debian's python3-hl7 is installed for Debian's own Python.
const PYTHON = process.env.HL7_PYTHON ?? '/usr/bin/python3';

const IN_EVERY_MESSAGE = {
  'MSH.F3': 'BALISE',
  'MSH.F5': 'DPI',
  'MSH.F6': 'hug-adult',
  'MSH.F9.R1.C1': 'ADT',
  'MSH.F11': 'P',
  'MSH.F12': '2.5.1',
  'MSH.F18': 'UNICODE UTF-8',
  'PID.F3.R1.C4': 'BALISE',
  'PID.F5.R1.C1': 'O’Brien-Müller',
  'PID.F5.R1.C2': 'Zoé',
  'PID.F7': '19900215',
  'PID.F13.R1.C12': '+41791234567',
  'PV1.F2': 'E',
  'PV1.F3': 'hug-adult',
  'PV1.F4': 'E',
  'PV2.F3.R1.C2': 'Mal au ventre',
  'PV2.F38.R1.C1': 'P',
  'OBX1.F3.R1.C2': expect.stringContaining('auto-évaluation'),
  'OBX1.F5': '2',
  // python-hl7 reads a line break as a carriage return.
  'OBX2.F5': 'Ventre dur & tendu\rVomissements',
  'OBX3.F5': '8',
  'OBX4.F5': 'Depuis hier',
  'OBX5.F5': '39.2',
  'OBX5.F6.R1.C1': 'Cel',
  'OBX6.F5': '20270107110000+0100',
  'OBX8.F2': 'FT',
  'OBX8.F5': AWKWARD_NOTE.replace('\n', '\r'),
  'OBX8.F11': 'F',
};
const VARYING = ['MSH.F9.R1.C2', 'MSH.F9.R1.C3', 'MSH.F10', 'PID.F3', 'PV1.F5', 'PV2.F8'];

async function startReceiver() {
  const keys = [...Object.keys(IN_EVERY_MESSAGE), ...VARYING];
  const child = spawn(PYTHON, [`${__dirname}/hl7-receiver.py`, ...keys], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const next = async () => JSON.parse((await lines.next()).value);
  const intake = { channel: 'mllp', host: '127.0.0.1', port: await next() };
  return { intake, next, stop: () => child.kill() };
}

const secondsOf = (time) => Math.floor(Date.parse(time) / 1000);
const isoOf = (time) => time.replace(/(....)(..)(..)(..)(..)(..)(...)/, '$1-$2-$3T$4:$5:$6$7:');

test('python-hl7 reads a notice, its update and its cancel back, field by field', async () => {
  const intake = { receivingApplication: 'DPI' };
  const { hospital, server } = await linkedTo(startReceiver(), { intake });
  const phone = phoneOf(server, { note: AWKWARD_NOTE, summary: SUMMARY, travelMode: 'transit' });

  for (const [act, event, structure] of [
    [() => phone.send(), 'A05', 'ADT_A05'],
    [() => phone.delay(50), 'A08', 'ADT_A01'],
    [() => phone.cancel(), 'A38', 'ADT_A38'],
  ]) {
    const { reference, revision, expectedAt } = (await act()).body;
    const { segments, fields } = await hospital.next();
    expect(segments).toEqual(['MSH', 'EVN', 'PID', 'PV1', 'PV2', ...Array(8).fill('OBX')]);
    expect(fields).toMatchObject({
      ...IN_EVERY_MESSAGE,
      'MSH.F9.R1.C2': event,
      'MSH.F9.R1.C3': structure,
      'MSH.F10': `${reference}-${revision}`,
      'PID.F3': reference,
      'PV1.F5': reference,
    });
    expect(secondsOf(isoOf(fields['PV2.F8']))).toBe(secondsOf(expectedAt));
    await untilDelivery(phone, 'delivered');
  }
});
