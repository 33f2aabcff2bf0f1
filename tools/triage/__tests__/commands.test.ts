import { COMPLAINTS } from '@/triage/content/complaints';

import { blindForm } from '../blind-form';
import { clinicianDocument } from '../clinician-document';
import { replaySheets } from '../sheets';

const sheet = (fields) =>
  JSON.stringify({
    id: 'a',
    ageBand: 'adult',
    complaintCode: 'sore-throat',
    answers: {},
    painScore: 2,
    durationHours: 48,
    ...fields,
  });

describe('replay', () => {
  it('counts the screens shown, and needs no measure after a threat to life', () => {
    expect(
      replaySheets(sheet({ answers: { 'struggling-to-breathe': true }, painScore: null }))
    ).toEqual([{ id: 'a', level: 1, questions: 2 }]);
  });

  it.each([
    [4, {}],
    [2, { answers: { quinsy: true } }],
    [4, { answers: { quinsy: false, 'snake-bite': true } }],
    [4, { durationHours: 168 }],
    [3, { durationHours: 240 }],
    [3, { durationHours: null, answers: { duration: 'weeks' } }],
    [2, { feverC: 41, accepted: [1, 2] }],
    [2, { ageBand: '0-1', complaintCode: 'fever', answers: { fever: 'hot' } }],
  ])('gives level %i to %j', (level, fields) => {
    expect(replaySheets(sheet(fields))[0].level).toBe(level);
  });

  it('ignores letter case and surrounding spaces in ageBand and complaintCode', () => {
    const results = replaySheets(sheet({ ageBand: ' Adult', complaintCode: 'SORE-THROAT ' }));
    expect(results).toEqual(replaySheets(sheet()));
  });

  it('reads a byte-order mark, Windows line ends and empty lines', () => {
    expect(
      replaySheets(`\ufeff${sheet()}\r\n\r\n${sheet({ id: 'b' })}\r\n`).map(({ id }) => id)
    ).toEqual(['a', 'b']);
  });

  it.each([
    ['Sheets', 'Expected one JSON object a line'],
    [sheet({ answers: { quinzy: true } }), 'Unknown question id "quinzy"'],
    [sheet({ answers: { quinsy: 'yes' } }), '"quinsy" takes one of'],
    [sheet({ complaintCode: 'throat' }), 'Unknown complaint "throat"'],
    [sheet({ ageBand: '0-1' }), 'not offered at age 0-1'],
    [sheet({ feverC: 102 }), 'feverC: expected 30 to 43'],
    [sheet({ feverc: 40 }), 'feverc'],
    [sheet({ painScore: null }), 'painScore is missing'],
    [sheet({ id: 'first' }), 'appears twice'],
  ])('names the line and the cause for %s', (line, cause) => {
    expect(() => replaySheets(`${sheet({ id: 'first' })}\n\n${line}`)).toThrow(
      new RegExp(`^Line 3: .*${cause}`)
    );
  });
});

const ownSigns = COMPLAINTS.flatMap(({ call, emergency, today = [] }) => [
  ...call,
  ...emergency,
  ...today,
]);

describe('the blind form', () => {
  it('prints each question once, in alphabetical order, and no level', () => {
    const form = blindForm(['adult']).join('\n');
    const idsIn = (text) => text.match(/^[a-z0-9-]+(?=: )/gm) ?? [];
    expect(idsIn(form)).toContain('moved-lower-right');
    expect(new Set(idsIn(form)).size).toBe(idsIn(form).length);
    for (const ids of form.split('##').map(idsIn))
      expect(ids).toEqual(ids.toSorted((a, b) => a.localeCompare(b)));
    expect(form).not.toMatch(/level|niveau|flag|emergency|urgent|today/i);
  });

  it('refuses an unknown age band', () => {
    expect(() => blindForm(['teen'])).toThrow('Unknown age band "teen"');
  });
});

describe('the clinician’s document', () => {
  it('holds every complaint and sign', () => {
    const document = clinicianDocument().join('\n');
    const texts = [...COMPLAINTS.map(({ label }) => label), ...ownSigns.map(({ text }) => text)];
    expect(texts.filter((text) => !document.includes(text))).toEqual([]);
    expect(document).not.toMatch(/undefined|\[object/);
  });
});
