import fc from 'fast-check';

import { personSchema, phoneSchema, readPhone } from '../person';
import { foldText, paragraphSchema } from '../text';

describe('a phone number', () => {
  test.each([
    ['079 123 45 67', 'CH', '+41791234567'],
    ['079/123.45-67', 'CH', '+41791234567'],
    ['079\u00a0123\u00a045\u00a067', 'CH', '+41791234567'],
    ['079\u202f123\u202f45\u202f67', 'CH', '+41791234567'],
    ['\u202a+41 79 123 45 67\u202c', 'CH', '+41791234567'],
    ['+41 (0)79 123 45 67', 'CH', '+41791234567'],
    ['0041 79 123 45 67', 'FR', '+41791234567'],
    ['022 372 33 11', 'CH', '+41223723311'],
    ['+33 6 12 34 56 78', 'CH', '+33612345678'],
    ['07 81 23 45 67', 'FR', '+33781234567'],
    ['07 81 23 45 67', 'CH', '+41781234567'],
    ['+351 912 345 678', 'CH', '+351912345678'],
  ])('typed as %j in %s is %s', (typed, country, e164) => {
    expect(readPhone(typed, country)?.e164).toBe(e164);
  });

  test.each(['', '144', '079 123 45', '079 123 45 67 8', 'aucun'])('%j is none', (typed) => {
    expect(readPhone(typed, 'CH')).toBeNull();
  });

  test.each(['0791234567', '+41 79 123 45 67', '+410791234567'])('%s is not E.164', (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });

  test('that the form reads is one that the server takes, and reads the same once spaced', () => {
    const typed = fc.stringMatching(/^0[2-9]( ?\d){8}$/);
    const property = fc.property(typed, fc.constantFrom('CH', 'FR'), (text, country) => {
      const phone = readPhone(text, country);
      fc.pre(phone !== null);
      expect(phoneSchema.safeParse(phone.e164).success).toBe(true);
      expect(readPhone(phone.spaced, 'CH')).toEqual(phone);
    });
    fc.assert(property, { seed: 144, numRuns: 500 });
  });
});

describe('text', () => {
  const problemOf = (schema, text) => schema.safeParse(text).error?.issues[0].message;
  const name = personSchema.shape.lastName;

  test.each(['O’Brien-Müller', '李', 'عبد الله', 'علی\u200cرضا', '𠮷'.repeat(50)])(
    'takes the name %s, trimmed',
    (text) => expect(name.parse(` ${text} `)).toBe(text)
  );

  test.each([
    ['  ', 'required'],
    ['a'.repeat(51), 'too_long'],
    ['a\nb', 'unprintable'],
    ['a\u0000b', 'unprintable'],
    ['a\ud83e', 'unprintable'],
  ])('refuses the name %j as %s', (text, problem) => expect(problemOf(name, text)).toBe(problem));

  test('a note takes line breaks, and counts an emoji once', () => {
    const note = paragraphSchema(300);
    expect(problemOf(note, `a\r\n${'🤒'.repeat(297)}`)).toBeUndefined();
    expect(problemOf(note, '🤒'.repeat(301))).toBe('too_long');
    expect(problemOf(note, 'a\u001cb')).toBe('unprintable');
  });

  test('folds case, accents and ligatures', () => {
    expect(foldText('Œil, CŒUR, Fièvre')).toBe('oeil, coeur, fievre');
  });
});
