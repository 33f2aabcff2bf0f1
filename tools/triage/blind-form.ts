import { AGE_BANDS, type AgeBand } from '@balise/contract/age';

import { requireComplaint, signGroups } from '@/triage/complaint';
import { COMPLAINTS } from '@/triage/content/complaints';
import { type Complaint, type Sign, suits, textFor } from '@/triage/content/define';
import { measureQuestions } from '@/triage/screens';

const FORMAT = `An answer sheet is one JSON object a line:
{"id":"case-01","ageBand":"adult","complaintCode":"cough","answers":{"some-id":true},"painScore":2,"durationHours":48,"feverC":38.2}

ageBand        ${AGE_BANDS.join(', ')} (completed years; 0-1 is under one, adult is from 16)
complaintCode  the one that this person would pick, among those offered at that age
answers        true for each id that the person would say yes to; leave the others out
painScore      0 to 10
durationHours  since the present episode began
feverC         if measured; for "hot, not measured" leave it out and put "fever":"hot" in answers

The questions: npm run triage:questions -- AGE_BAND [COMPLAINT...]

Complaints:`;

/** Alphabetical, since the order asked would betray the levels. */
function sorted(signs: Sign[]): Sign[] {
  return [...new Map(signs.map((sign) => [sign.id, sign])).values()].sort((a, b) =>
    a.id.localeCompare(b.id)
  );
}

function questionsAt(ageBand: AgeBand, complaints: readonly Complaint[]): string[] {
  const forms = complaints.map((complaint) => {
    const { maternalCall, maternalEmergency, ...always } = signGroups(complaint, ageBand);
    return {
      complaint,
      signs: sorted(Object.values(always).flat()),
      maternal: [...maternalCall, ...maternalEmergency],
    };
  });
  const everySign = forms.flatMap(({ signs }) => signs);
  const maternal = sorted(forms.flatMap((form) => form.maternal));
  const isMaternal = (sign: Sign) => maternal.some(({ id }) => id === sign.id);
  const uses = (sign: Sign) => everySign.filter(({ id }) => id === sign.id).length;
  const isCommon = (sign: Sign) => uses(sign) === forms.length;
  const isShared = (sign: Sign) => !isCommon(sign) && uses(sign) > 1;
  const wording = ({ id, text, question = text, hint = [] }: Sign) =>
    `${id}: ${textFor([question, hint], ageBand)}`;
  const section = (title: string, lines: string[]) =>
    lines.length > 0 ? ['', `## ${title}`, ...lines] : [];

  return [
    `# Age band ${ageBand}`,
    ...section('Asked for every complaint here', sorted(everySign).filter(isCommon).map(wording)),
    ...section(
      'painScore, durationHours and feverC',
      measureQuestions(ageBand).map(({ text, hint }) => `${text} ${hint}`)
    ),
    ...section(
      'Also asked after a yes to "pregnant", and for the complaint "pregnancy"',
      maternal.map(wording)
    ),
    ...section(
      'Asked only for the complaints that list them',
      sorted(everySign)
        .filter((sign) => isShared(sign) && !isMaternal(sign))
        .map(wording)
    ),
    ...forms.flatMap(({ complaint, signs }) => {
      const shared = signs.filter(isShared).map(({ id }) => id);
      return section(`${complaint.code}: ${complaint.label}`, [
        ...signs.filter((sign) => !isCommon(sign) && !isShared(sign)).map(wording),
        ...(shared.length > 0 ? [`Also: ${shared.join(', ')}`] : []),
      ]);
    }),
  ];
}

/** Ids and wording for whoever fills in answer sheets, without flags, weights or levels. */
export function blindForm([age, ...codes]: string[]): string[] {
  if (!age)
    return [
      FORMAT,
      ...COMPLAINTS.map(
        ({ code, label, ages }) => `${code}: ${label} (${ages?.join(', ') ?? 'every age'})`
      ),
    ];
  const ageBand = AGE_BANDS.find((band) => band === age);
  if (!ageBand) throw new Error(`Unknown age band "${age}": use ${AGE_BANDS.join(', ')}`);

  const named = [...new Set(codes)].map(requireComplaint);
  const unsuited = named.find((complaint) => !suits(complaint, ageBand));
  if (unsuited) throw new Error(`Complaint "${unsuited.code}" is not offered at age ${ageBand}`);
  return questionsAt(
    ageBand,
    named.length > 0 ? named : COMPLAINTS.filter((complaint) => suits(complaint, ageBand))
  );
}
