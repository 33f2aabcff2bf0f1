import { answerQuestion, questionAt } from '../flow';
import { readTemperature } from '../temperature';
import { walk } from './walk';

describe('answering', () => {
  it('drops the answers that depended on a changed one, and keeps the others', () => {
    const { check } = walk('back-pain', 'adult', {
      yes: ['pregnant', 'contractions', 'flank-colic'],
      pain: 5,
    });
    const values = answerQuestion(check, 'situations-1', false).answers.map(({ value }) => value);
    expect(values.filter(Boolean)).toEqual(['flank-colic', 5, 'hours', 'none']);
  });

  it('ends where an earlier answer becomes a threat to life', () => {
    const changed = answerQuestion(walk('cough', 'adult').check, 'struggling-to-breathe', true);
    expect(changed.answers).toHaveLength(2);
    expect(questionAt(changed, 2)).toBeNull();
  });

  it.each([
    ['unconscious', 'yes'],
    ['call-1', true],
    ['pain', 11],
    ['pain', 2.5],
    ['duration', 3],
    ['fever', 43.1],
    ['fever', NaN],
    ['nothing', true],
  ])('refuses %s = %s', (id, value) => {
    expect(() => answerQuestion(walk('cough', 'adult').check, id, value)).toThrow(id);
  });

  it('asks a parent about their child', () => {
    for (const { text } of walk('fever', '1-5').questions) expect(text).toMatch(/votre enfant/i);
  });
});

describe('a typed temperature', () => {
  it.each([
    ['38,1', 38.1],
    ['38.1', 38.1],
    ['38°5', 38.5],
    ['38º5', 38.5],
    [' 38,5\u00a0°C ', 38.5],
    ['39°c', 39],
    ['39,', 39],
    ['38, 5 degrés', 38.5],
    ['37,95', 37.95],
    ['30', 30],
    ['43', 43],
  ])('reads "%s" as %d', (typed, celsius) => expect(readTemperature(typed)).toBe(celsius));

  it.each(['', 'chaud', '29,9', '43,1', '385', '38 5', '101', '40 F', '-38', '38,1,2', '38-39'])(
    'refuses "%s"',
    (typed) => expect(readTemperature(typed)).toBeNull()
  );
});
