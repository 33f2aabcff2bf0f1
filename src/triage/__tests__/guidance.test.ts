import { firstAidFor, guidanceFor, lifeThreats } from '../guidance';
import { describeAnswers, summarize } from '../summary';
import { assess, walk } from './walk';

describe('guidance', () => {
  it.each([
    ['eye', 'eye-splash', 'eye-rinse'],
    ['wound', 'deep-wound', 'bleeding'],
    ['other', 'struggling-to-breathe', 'choking'],
  ])('for %s, shows first aid as soon as %s is answered', (code, sign, aid) => {
    const { check } = walk(code, 'adult', { yes: [sign] });
    const at = check.answers.findIndex(({ value }) => value);
    const aidAfter = (count) =>
      firstAidFor({ ...check, answers: check.answers.slice(0, count) }).map(({ id }) => id);
    expect([aidAfter(at), aidAfter(at + 1)]).toEqual([[], [aid]]);
  });

  it('has a burn cooled once consciousness and breathing are checked', () => {
    const { check } = walk('burn', 'adult');
    expect(firstAidFor({ ...check, answers: check.answers.slice(0, 2) })).toMatchObject([
      { id: 'burn' },
    ]);
  });

  it('never tells a parent to squeeze a choking baby’s belly', () => {
    const steps = (age) =>
      firstAidFor(walk('other', age, { yes: ['struggling-to-breathe'] }).check)[0].steps.join(' ');
    expect(steps('1-5')).toContain('haut du ventre');
    expect(steps('0-1')).not.toContain('haut du ventre');
  });

  it.each([
    ['poison', '1-5', 'poison'],
    ['distress', 'adult', 'distress'],
    ['distress', '12-15', 'youth'],
  ])('gives %s at age %s level 3 at least, and the line %s first', (code, age, line) => {
    const assessment = assess(code, age);
    expect([assessment.level, guidanceFor(assessment).helpLines[0]]).toEqual([3, line]);
  });

  it('does not offer the youth line to the exhausted parent of a baby', () => {
    const assessment = assess('baby-unwell', '0-1', { yes: ['carer-exhausted'] });
    expect(guidanceFor(assessment).helpLines).toEqual(['distress', 'onCall']);
  });

  it.each([
    ['eye', [], 'ophthalmology'],
    ['pregnancy', [], 'maternity'],
    ['wound', ['pregnant', 'maternal-loss'], 'maternity'],
    ['limb-injury', ['pregnant', 'deformed'], null],
  ])('points %s with %j to %s', (code, yes, specialty) => {
    expect(guidanceFor(assess(code, 'adult', { yes })).specialty).toBe(specialty);
  });

  it.each(['adult', 'child'])('lists chest pain among the threats to life for: %s', (type) => {
    expect(lifeThreats(type)).toContainEqual(expect.stringContaining('poitrine'));
  });
});

describe('summaries', () => {
  const assessment = assess('belly-pain', 'adult', {
    yes: ['blood-thinner', 'moved-lower-right'],
    pain: 6,
    duration: 'day',
    fever: 'hot',
  });

  it('gives the desk every answer that matters', () => {
    expect(describeAnswers(assessment)).toEqual([
      { label: 'Motif', value: 'Mal au ventre' },
      { label: 'Âge', value: 'Adulte, dès 16\u00a0ans' },
      { label: 'Signes', value: 'La douleur s’est déplacée en bas à droite' },
      { label: 'À savoir', value: 'Traitement anticoagulant ou maladie de la coagulation' },
      { label: 'Douleur', value: '6 sur 10' },
      { label: 'Depuis', value: '6 à 24\u00a0heures' },
      { label: 'Température', value: 'Corps chaud, température non mesurée' },
    ]);
  });

  it('has none for the hospital at level 1', () => {
    expect(summarize(assess('other', 'adult', { yes: ['unconscious'] }))).toBeNull();
  });

  it('opens a result saved with a complaint and signs that no longer exist', () => {
    const old = {
      ...assessment,
      contentVersion: '0',
      complaintCode: 'gone',
      answers: [{ questionId: 'gone-1', value: 'gone' }],
      reasons: ['Ancien signe'],
    };
    expect(guidanceFor(old).advice).toMatchObject({
      id: 'general-2',
      avoidText: expect.stringContaining('Ne conduisez pas'),
    });
    expect(describeAnswers(old)).toContainEqual({ label: 'Signes', value: 'Ancien signe' });
    expect(summarize(old)).toMatchObject({
      level: 2,
      reasons: ['Ancien signe'],
      contentVersion: '0',
    });
  });
});
