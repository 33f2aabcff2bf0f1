import { announcementRequestSchema } from '@balise/contract/announcement';
import fc from 'fast-check';

import { requireComplaint } from '../complaint';
import { DURATIONS } from '../content/measures';
import { MATERNAL } from '../content/signs/maternal';
import { answerQuestion, progressAt, questionAt } from '../flow';
import { guidanceFor } from '../guidance';
import { conclude } from '../outcome';
import { describeAnswers, summarize } from '../summary';
import { assess, EVERY_START, levelOf, signsAt, STAMP, walk } from './walk';

fc.configureGlobal({ seed: 144, numRuns: 12 });

const MILD_TO_WORST = {
  pain: [0, 3, 6, 7, 8, 9, 10],
  duration: DURATIONS.map(({ value }) => value),
  fever: ['none', 37.9, 'hot', 38, 38.9, 39, 39.9, 40, 41, 43],
};
const MATERNAL_IDS = [...MATERNAL.call, ...MATERNAL.emergency].map(({ id }) => id);

// Uniform draws would nearly always hold a flag, and leave the score untested.
const mostlyMild = (values) => fc.oneof(fc.constant(values[0]), fc.constantFrom(...values));

describe.each(EVERY_START)('%s at age %s', (code, age) => {
  const signs = signsAt(code, age);
  const idsAt = (...levels) =>
    signs.filter(({ level }) => levels.includes(level)).map(({ id }) => id);
  const anySign = fc.oneof(fc.constantFrom(...idsAt(1, 2)), fc.constantFrom(...idsAt(2, 3, 4)));
  const people = fc.record({
    yes: fc.oneof(fc.subarray(idsAt(3, 4)), fc.array(anySign, { maxLength: 3 })),
    pain: mostlyMild(MILD_TO_WORST.pain),
    duration: mostlyMild(MILD_TO_WORST.duration),
    fever: mostlyMild(MILD_TO_WORST.fever),
  });
  const forAnyone = (holds) =>
    fc.assert(
      fc.property(people, fc.nat(), (person, pick) => {
        holds({ person, pick, ...walk(code, age, person) });
      })
    );

  it('ends every path with advice, reasons and the right lines', () => {
    forAnyone(({ assessment }) => {
      const { level, reasons, adviceId } = assessment;
      const {
        advice: { id, ...texts },
        helpLines,
      } = guidanceFor(assessment);
      expect(id).toBe(adviceId);
      Object.values(texts).forEach((text) => expect(text).toMatch(/^\p{Lu}.+\.$/u));
      expect(reasons).not.toEqual([]);
      reasons.forEach((reason) => expect(reason).toMatch(/^\p{Lu}.+[^.]$/u));
      expect(helpLines.includes('onCall')).toBe(level === 3);
      if (level === 1) expect(helpLines).toEqual([]);
      if (level === 4) expect(requireComplaint(code).advice.consultIf).toBeDefined();
    });
  });

  it('asks threats to life first, then up to five signs of one urgency, then the measures', () => {
    forAnyone(({ questions, assessment, check }) => {
      const ids = questions.map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
      questions.slice(0, 2).forEach((question, index) =>
        expect(question).toMatchObject({
          type: 'yesno',
          id: ['unconscious', 'struggling-to-breathe'][index],
        })
      );
      const urgencies = questions
        .filter(({ id, type }) => type === 'signs' && !id.startsWith('situations'))
        .map(({ options }) =>
          options.map(({ value }) => signs.find(({ id }) => id === value).level).join('')
        );
      expect(`${urgencies.join(' ')} `).toMatch(/^(1{2,5} )*(2{2,5} )*(3{2,5} )* ?$/);
      expect(ids.slice(-3).join() === 'pain,duration,fever').toBe(assessment.level > 1);
      if (assessment.level === 1) expect(check.answers.at(-1).value).not.toBe(false);
    });
  });

  it('never gives a less urgent level for a worse answer', () => {
    forAnyone(({ person, pick, assessment }) => {
      const worse = Object.entries(MILD_TO_WORST).map(([measure, values]) => ({
        [measure]: values[values.indexOf(person[measure]) + 1] ?? person[measure],
      }));
      for (const change of [...worse, { yes: [...person.yes, signs[pick % signs.length].id] }]) {
        expect(levelOf(code, age, { ...person, ...change })).toBeLessThanOrEqual(assessment.level);
      }
    });
  });

  it('gives each sign its level, its reason and its first aid', () => {
    for (const { id, level, text, aid } of signs.filter(({ level }) => level < 4)) {
      const assessment = assess(code, age, {
        yes: MATERNAL_IDS.includes(id) ? ['pregnant', id] : [id],
      });
      expect([id, assessment.level]).toEqual([id, level]);
      expect(assessment.reasons).toContain(text);
      if (aid) expect(guidanceFor(assessment).firstAid[0].id).toBe(aid);
    }
  });

  it('weighs "consult today" once, so that 39 °C and a long duration make no emergency', () => {
    const yes = idsAt(3).filter((id) => !['pregnant', 'weak-immunity'].includes(id));
    const fever = age === '0-1' || code === 'pregnancy' ? 'none' : 39.9;
    expect(levelOf(code, age, { yes, pain: 6, duration: 'longer', fever })).toBe(3);
  });

  it('never leaves strong pain or high fever to self-care', () => {
    expect(levelOf(code, age, { pain: 7 })).toBeLessThanOrEqual(3);
    expect(levelOf(code, age, { fever: 40 })).toBeLessThanOrEqual(3);
    expect(levelOf(code, age, { pain: 9 })).toBe(2);
    for (const fever of age === '0-1' ? [38, 'hot', 41] : [41])
      expect(levelOf(code, age, { fever })).toBe(2);
  });

  it('loses no first aid or situation to another sign, and still fits a notice', () => {
    const assessment = assess(code, age, {
      yes: idsAt(2, 3, 4),
      pain: 10,
      duration: 'weeks',
      fever: 41.25,
    });
    const asked = signs.filter(({ level }) => level > 1);
    expect(guidanceFor(assessment).firstAid.map(({ id }) => id)).toEqual(
      expect.arrayContaining(asked.flatMap(({ aid }) => aid ?? []))
    );

    const summary = summarize(assessment);
    expect(announcementRequestSchema.shape.summary.parse(summary)).toEqual(summary);
    expect(Buffer.byteLength(JSON.stringify(summary))).toBeLessThan(1800);
    for (const { text } of asked.filter(({ question }) => question)) {
      expect(summary.reasons).toContain(text);
      expect(describeAnswers(assessment).find(({ label }) => label === 'À savoir').value).toContain(
        text
      );
    }
  });

  it('keeps answers on the way back, moves progress forward, and needs every answer', () => {
    forAnyone(({ check, pick }) => {
      const index = pick % check.answers.length;
      const { questionId, value } = check.answers[index];
      expect(answerQuestion(check, questionId, value)).toEqual(check);
      expect(questionAt({ ...check, answers: check.answers.slice(0, index) }, index)).toEqual(
        questionAt(check, index)
      );
      expect(progressAt(check, index)).toBeLessThan(progressAt(check, index + 1));
      expect([progressAt(check, 0), progressAt(check, check.answers.length)]).toEqual([0, 1]);
      expect(() =>
        conclude({ ...check, answers: check.answers.toSpliced(index, 1) }, STAMP)
      ).toThrow('unfinished');
    });
  });
});
