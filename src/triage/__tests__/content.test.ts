import { AGE_BANDS } from '@balise/contract/age';

import { requireComplaint } from '../complaint';
import { textFor } from '../content/define';
import { FIRST_AID } from '../content/first-aid';
import { EVERY_START, signsAt, walk } from './walk';

const signs = EVERY_START.flatMap(([code, age]) => signsAt(code, age));

const adviceAtAge = (ageBand) =>
  [
    ...EVERY_START.filter(([, age]) => age === ageBand).flatMap(([code]) =>
      Object.values(requireComplaint(code).advice)
    ),
    ...Object.values(FIRST_AID),
  ].map((prose) => textFor(prose, ageBand));

describe('the content', () => {
  it('gives an id one short wording', () => {
    const wordings = new Map(signs.map(({ id, text }) => [id, text]));
    expect(signs.filter(({ id, text }) => wordings.get(id) !== text || text.length >= 80)).toEqual(
      []
    );
  });

  it('follows French typography', () => {
    const questions = EVERY_START.flatMap(([code, age]) => walk(code, age).questions);
    const texts = [
      ...signs.map(({ text }) => text),
      ...questions.flatMap(({ text, hint = '' }) => [text, hint]),
      ...AGE_BANDS.flatMap(adviceAtAge),
    ];
    expect(texts.filter((text) => /'|[^\u00a0]([?!:;]|°C)/.test(text))).toEqual([]);
  });

  it('gives no dose, and names an anti-inflammatory only to warn against it', () => {
    const advice = AGE_BANDS.flatMap(adviceAtAge).flatMap((text) => text.split('. '));
    expect(advice.filter((text) => /\d\s?(mg|ml|g|comprimés?|gouttes?)\b/.test(text))).toEqual([]);
    expect(
      advice.filter((text) => /ibuprofène|aspirine/.test(text) && !/\b(pas|ni)\b/i.test(text))
    ).toEqual([]);
  });

  it('suggests no honey or medicine for a baby, and asks nothing that a baby cannot show', () => {
    expect(
      adviceAtAge('0-1').filter((text) => /(?<!Jamais de )miel|paracétamol|Buvez/.test(text))
    ).toEqual([]);
    const babySigns = EVERY_START.filter(([, age]) => age === '0-1').flatMap(([code, age]) =>
      signsAt(code, age)
    );
    expect(
      babySigns.filter(({ text }) => /parole|mal de tête|marcher|vertige|grossesse/i.test(text))
    ).toEqual([]);
  });

  it('takes a median of at most 12 screens when every answer is no', () => {
    const lengths = EVERY_START.map(([code, age]) => walk(code, age).questions.length).sort(
      (a, b) => a - b
    );
    expect(lengths[lengths.length >> 1]).toBeLessThanOrEqual(12);
  });
});
