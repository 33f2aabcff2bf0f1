import { type AgeBand } from '@balise/contract/age';

import { type Level } from '@/models/assessment';

import { COMPLAINTS } from './content/complaints';
import { type Complaint, type Sign, suits } from './content/define';
import { MATERNAL } from './content/signs/maternal';
import { OPENING_SIGNS, VERY_UNWELL, VITAL } from './content/signs/vital';
import { SITUATIONS, USUAL_SITUATIONS } from './content/situations';

/** A sign with what it means for one complaint: 1 and 2 are flags, 3 is "consult today". */
export interface RatedSign extends Sign {
  level: Level;
}

export function findComplaint(code: string): Complaint | undefined {
  return COMPLAINTS.find((complaint) => complaint.code === code);
}

export function requireComplaint(code: string): Complaint {
  const complaint = findComplaint(code);
  if (!complaint) throw new Error(`Unknown complaint "${code}"`);
  return complaint;
}

/** Everything that a complaint can ask at an age, in the order asked, no sign twice. */
export function signGroups(complaint: Complaint, ageBand: AgeBand) {
  const seen = new Set<string>();
  const rate = (level: Level, signs: readonly Sign[]): RatedSign[] =>
    signs
      .filter((sign) => suits(sign, ageBand) && !seen.has(sign.id) && seen.add(sign.id))
      .map((sign) => ({ ...sign, level }));
  const situationLevels = { ...USUAL_SITUATIONS, ...complaint.situations };

  return {
    opening: rate(1, OPENING_SIGNS),
    call: rate(1, [...complaint.call, ...Object.values(VITAL)]),
    situations: SITUATIONS.flatMap((situation) => {
      const level = situationLevels[situation.id];
      return level && situation.id !== complaint.implies ? rate(level, [situation]) : [];
    }),
    maternalCall: suits(MATERNAL, ageBand) ? rate(1, MATERNAL.call) : [],
    maternalEmergency: suits(MATERNAL, ageBand) ? rate(2, MATERNAL.emergency) : [],
    emergency: rate(2, [...complaint.emergency, ...VERY_UNWELL]),
    today: rate(3, complaint.today ?? []),
  };
}

export function signsOf(complaint: Complaint, ageBand: AgeBand): RatedSign[] {
  return Object.values(signGroups(complaint, ageBand)).flat();
}
