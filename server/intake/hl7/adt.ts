import { type MllpIntake } from '../intake-schema';
import { type ReportedItem, selfReportOf } from '../self-report';
import { type Message } from '../sender';
import { formattedText, segment, text, timestamp } from './encoding';

const AUTHORITY = 'BALISE';
const LOCAL_CODES = '99BAL';
const MODES_OF_ARRIVAL = { car: 'C', transit: 'P', walk: 'F' };

/** MSH-10, which holds 20 characters: too few for a UUID. */
export const controlIdOf = ({ reference, revision }: Message) => `${reference}-${revision}`;

function typeAndValue(value: ReportedItem['value']) {
  if (value instanceof Date) return { 2: 'TS', 5: timestamp(value) };
  if (typeof value === 'number') return { 2: 'NM', 5: String(value) };
  return { 2: 'FT', 5: formattedText(value) };
}

function observation({ code, label, value, unit }: ReportedItem, index: number): string {
  return segment('OBX', {
    1: String(index + 1),
    3: `${code}^${text(label)}^${LOCAL_CODES}`,
    ...typeAndValue(value),
    6: unit && `${unit}^^UCUM`,
    11: 'F',
  });
}

/** The HL7 v2.5.1 message for one revision of a notice. */
export function adtOf(message: Message, site: MllpIntake): string {
  const { kind, departmentId, reference, state, createdAt, expectedAt, details } = message;
  const { summary, note } = details;
  const [event, structure] = {
    notice: [site.event, 'ADT_A05'],
    update: ['A08', 'ADT_A01'],
    cancel: ['A38', 'ADT_A38'],
  }[kind];
  const cancelCause = state === 'expired' ? 'EXP' : 'CAN';
  const observations = selfReportOf(summary);
  if (note) observations.push({ code: 'NOTE', label: 'Note du patient', value: note });
  return [
    segment('MSH', {
      2: '^~\\&',
      3: AUTHORITY,
      4: AUTHORITY,
      5: text(site.receivingApplication),
      6: text(site.receivingFacility ?? departmentId),
      7: timestamp(createdAt),
      9: `ADT^${event}^${structure}`,
      10: controlIdOf(message),
      11: 'P',
      12: '2.5.1',
      18: 'UNICODE UTF-8',
    }),
    segment('EVN', { 1: event, 2: timestamp(createdAt), 4: kind === 'cancel' ? cancelCause : '' }),
    segment('PID', {
      1: '1',
      3: `${reference}^^^${AUTHORITY}^PI`,
      5: `${text(details.lastName)}^${text(details.firstName)}`,
      7: details.birthDate.replaceAll('-', ''),
      13: `^PRN^PH^^^^^^^^^${details.phone}`,
    }),
    segment('PV1', {
      1: '1',
      2: site.patientClass,
      3: text(site.pointOfCare ?? departmentId),
      4: 'E',
      5: `${reference}^^^${AUTHORITY}^VN`,
    }),
    segment('PV2', {
      3: summary && `${text(summary.complaintCode)}^${text(summary.complaint)}^${LOCAL_CODES}`,
      8: timestamp(expectedAt),
      38: `${MODES_OF_ARRIVAL[details.travelMode]}^^HL70430`,
    }),
    ...observations.map(observation),
  ].join('');
}
