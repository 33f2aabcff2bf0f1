import { type AgeBand } from '@balise/contract/age';

import { type AnswerValue } from '@/models/assessment';

import { type RatedSign, requireComplaint, signGroups } from './complaint';
import { type Complaint } from './content/define';
import {
  accepts,
  measureQuestions,
  SIGN_HEADINGS,
  signQuestion,
  SITUATION_HEADINGS,
  splitIntoScreens,
} from './screens';
import { type Check, type Question } from './types';

interface Step {
  question: Question;
  value: AnswerValue | undefined;
}

interface Path {
  steps: Step[];
  /** The signs and situations answered yes. */
  found: RatedSign[];
}

type Group = keyof ReturnType<typeof signGroups>;

interface Layout {
  screens: Map<string, RatedSign[][]>;
  measures: Question[];
}

// A path is rebuilt several times a screen, from a layout that no answer changes.
const layouts = new Map<string, Layout>();

function layoutOf(complaint: Complaint, ageBand: AgeBand): Layout {
  const key = `${complaint.code} ${ageBand}`;
  const layout = layouts.get(key) ?? {
    screens: new Map(
      Object.entries(signGroups(complaint, ageBand)).map(([group, signs]) => [
        group,
        splitIntoScreens(signs),
      ])
    ),
    measures: measureQuestions(ageBand),
  };
  layouts.set(key, layout);
  return layout;
}

/** The screens of a check. Each depends on earlier answers only; a missing one is taken as no. */
export function pathOf({ ageBand, complaintCode, answers }: Check): Path {
  const complaint = requireComplaint(complaintCode);
  const { screens, measures } = layoutOf(complaint, ageBand);
  const screensOf = (group: Group) => screens.get(group) ?? [];
  const steps: Step[] = [];
  const found: RatedSign[] = [];
  const reached = (level: number) => found.some((sign) => sign.level <= level);

  function show(question: Question) {
    const value = answers.find(
      (answer) => answer.questionId === question.id && accepts(question, answer.value)
    )?.value;
    steps.push({ question, value });
    return value;
  }

  const addsHelp = (sign: RatedSign) =>
    (['aid', 'line'] as const).some(
      (help) => sign[help] && found.every((known) => known[help] !== sign[help])
    );

  function askScreen(id: string, signs: RatedSign[], areSituations = false) {
    if (signs.length === 0 || reached(1)) return;
    const [even, odd] = areSituations ? SITUATION_HEADINGS : SIGN_HEADINGS;
    const value = show(signQuestion(id, steps.length % 2 ? odd : even, signs, ageBand));
    const tapped = signs.find((sign) => value === true || value === sign.id);
    if (!tapped) return;
    found.push(tapped);
    // A screen records one sign, so whatever that tap could hide is asked again.
    const hidden = signs.filter((sign) => sign !== tapped && (areSituations || addsHelp(sign)));
    askScreen(`${id}+${tapped.id}`, hidden, areSituations);
  }

  function askGroup(name: Group) {
    screensOf(name).forEach((signs, index) =>
      askScreen(`${name}-${index + 1}`, signs, name === 'situations')
    );
  }

  screensOf('opening')
    .flat()
    .forEach((sign) => askScreen(sign.id, [sign]));
  askGroup('call');
  askGroup('situations');
  if (complaint.implies === 'pregnant' || found.some((sign) => sign.id === 'pregnant')) {
    askGroup('maternalCall');
    askGroup('maternalEmergency');
  }
  askGroup('emergency');
  // "Consult today" signs weigh once and never beat a flag: past that, only their help matters.
  screensOf('today').forEach((signs, index) => {
    if (reached(3)) askScreen(`today-${index + 1}-help`, signs.filter(addsHelp));
    else askScreen(`today-${index + 1}`, signs);
  });
  if (!reached(1)) measures.forEach(show);
  return { steps, found };
}

export function answersOn(steps: Step[]): Check['answers'] {
  return steps.flatMap(({ question, value }) =>
    value === undefined ? [] : [{ questionId: question.id, value }]
  );
}
