import { hashOf } from '../../lib/hash';
import { type ReportedItem, selfReportOf } from '../self-report';
import { type Message } from '../sender';

const TRAVEL_MODES = { car: 'Voiture', transit: 'Transports publics', walk: 'À pied' };

export function identifierQuery(system: string, reference: string): string {
  return `identifier=${encodeURIComponent(`${system}|${reference}`)}`;
}

/** Derived from the reference, so that a retry sends the same bytes. */
function urnOf(reference: string, resourceType: string): string {
  const digits = hashOf(`${resourceType}/${reference}`).toString('hex', 0, 15);
  return digits.replace(/(.{8})(.{4})(.{3})(.{3})/, 'urn:uuid:$1-$2-4$3-8$4-');
}

function answerOf(value: ReportedItem['value']) {
  if (value instanceof Date) return { valueDateTime: value.toISOString() };
  return typeof value === 'number' ? { valueDecimal: value } : { valueString: value };
}

/** A FHIR R4 transaction of conditional creates: sending it again changes nothing. */
export function bundleOf(message: Message, system: string) {
  const { reference, departmentId, createdAt, expectedAt, details } = message;
  const { summary, note } = details;
  const identifier = { system, value: reference };
  const linkTo = (resourceType: string) => ({ reference: urnOf(reference, resourceType) });
  const travel = { code: 'TRAVEL', label: 'Trajet', value: TRAVEL_MODES[details.travelMode] };
  const resources = [
    {
      resourceType: 'Patient',
      identifier: [identifier],
      name: [{ family: details.lastName, given: [details.firstName] }],
      birthDate: details.birthDate,
      telecom: [{ system: 'phone', value: details.phone }],
    },
    {
      resourceType: 'Encounter',
      identifier: [identifier],
      status: 'planned',
      class: { system: 'http://terminology.hl7.org/CodeSystem/v3-ActCode', code: 'EMER' },
      subject: linkTo('Patient'),
      period: { start: expectedAt.toISOString() },
      reasonCode: summary && [{ text: summary.complaint }],
      serviceProvider: { identifier: { system, value: departmentId } },
    },
    {
      resourceType: 'QuestionnaireResponse',
      identifier,
      status: 'completed',
      subject: linkTo('Patient'),
      encounter: linkTo('Encounter'),
      authored: createdAt.toISOString(),
      item: [travel, ...selfReportOf(summary)].map(({ code, label, value }) => ({
        linkId: code,
        text: label,
        answer: [answerOf(value)],
      })),
    },
    {
      resourceType: 'Task',
      identifier: [identifier],
      status: 'requested',
      intent: 'proposal',
      description: 'Arrivée annoncée par le patient ou un proche',
      for: linkTo('Patient'),
      encounter: linkTo('Encounter'),
      focus: linkTo('QuestionnaireResponse'),
      authoredOn: createdAt.toISOString(),
      note: note ? [{ text: note }] : undefined,
    },
  ];
  return {
    resourceType: 'Bundle',
    type: 'transaction',
    entry: resources.map((resource) => ({
      fullUrl: urnOf(reference, resource.resourceType),
      resource,
      request: {
        method: 'POST',
        url: resource.resourceType,
        ifNoneExist: identifierQuery(system, reference),
      },
    })),
  };
}
