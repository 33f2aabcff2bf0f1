import { CONTENT_VERSION } from '../content/version';
import { assess, levelOf } from './walk';

describe('scoring', () => {
  it.each(['days', 'week', 'weeks', 'longer'])(
    'scores pain 8 and 39.2 °C for %s as 7, level 3',
    (duration) => {
      expect(assess('belly-pain', 'adult', { pain: 8, fever: 39.2, duration })).toMatchObject({
        level: 3,
        adviceId: 'belly-pain-3',
        painScore: 8,
        feverC: 39.2,
        contentVersion: CONTENT_VERSION,
        saved: false,
        reasons: ['Douleur forte, à 8 sur 10', 'Fièvre à 39,2\u00a0°C'],
      });
    }
  );

  it.each([
    [4, 'adult', { pain: 6, fever: 39.9, duration: 'days' }],
    [3, 'adult', { pain: 7 }],
    [3, 'adult', { fever: 40 }],
    [3, 'adult', { fever: 40.9, duration: 'longer' }],
    [2, 'adult', { pain: 7, fever: 40 }],
    [2, 'adult', { pain: 7, yes: ['hurts-to-breathe'] }],
    [4, 'adult', { duration: 'weeks' }],
    [3, 'adult', { duration: 'longer' }],
    [3, 'adult', { fever: 38, duration: 'week' }],
    [3, '1-5', { fever: 'hot', duration: 'week' }],
    [4, 'adult', { yes: ['over-65'] }],
    [3, 'adult', { yes: ['over-65'], fever: 38 }],
    [2, 'adult', { yes: ['weak-immunity'], fever: 38 }],
    [2, '12-15', { yes: ['pregnant'], fever: 'hot' }],
    [4, 'adult', { fever: 35.5 }],
    [2, 'adult', { fever: 34.9 }],
    [4, '0-1', { fever: 37.9 }],
    [2, '0-1', { fever: 38.1 }],
    [2, '0-1', { fever: 35.9 }],
    [3, '0-1', { yes: ['under-3-months'] }],
    [4, '1-5', { fever: 38.1 }],
    [4, '1-5', { fever: 'hot' }],
  ])('gives level %i to a cough at age %s with %j', (level, age, person) => {
    expect(levelOf('cough', age, person)).toBe(level);
  });

  it('ends at once on unconsciousness, with no measure', () => {
    const assessment = assess('other', 'adult', { yes: ['unconscious'] });
    expect(assessment).toMatchObject({
      level: 1,
      answers: [{ questionId: 'unconscious', value: true }],
    });
    expect(assessment).not.toHaveProperty('painScore');
  });

  it('gives as reasons only the answers that decided', () => {
    expect(
      assess('belly-pain', 'adult', { yes: ['blood-thinner', 'moved-lower-right'], pain: 7 })
        .reasons
    ).toEqual(['La douleur s’est déplacée en bas à droite']);
  });
});

describe('complaint thresholds', () => {
  it.each([
    [4, { pain: 4, duration: 'day' }],
    [4, { pain: 5, duration: 'hours' }],
    [3, { pain: 5, duration: 'day' }],
  ])('gives level %i to belly pain with %j', (expectedLevel, answers) => {
    expect(levelOf('belly-pain', 'adult', answers)).toBe(expectedLevel);
  });

  it.each([
    [4, 'wound', 37.9],
    [3, 'wound', 38],
    [3, 'wound', 'hot'],
    [4, 'vomiting', 38.9],
    [4, 'vomiting', 'hot'],
    [3, 'vomiting', 39],
    [4, 'cough', 39],
  ])('gives level %i to %s with the fever answer %s', (expectedLevel, complaintCode, fever) => {
    expect(levelOf(complaintCode, 'adult', { fever })).toBe(expectedLevel);
  });
});

describe('a serious condition, whichever complaint is picked', () => {
  it.each([
    [
      'fever-stiff-neck',
      '6-11',
      ['fever', 'headache', 'vomiting', 'back-pain', 'cough', 'rash', 'other'],
    ],
    ['testicle-pain', '12-15', ['belly-pain', 'male-genitals', 'urine', 'other']],
    ['late-period-pain', '12-15', ['belly-pain', 'gynaecology', 'pregnancy', 'other']],
    ['suicidal-thoughts', '12-15', ['distress', 'poison', 'fatigue', 'other']],
    ['chest-with-sweat', 'adult', ['chest-pain', 'belly-pain', 'vomiting', 'limb-pain', 'other']],
    ['thirst-and-breath', '6-11', ['diabetes', 'vomiting', 'urine', 'fatigue', 'other']],
    ['fever-after-tropics', 'adult', ['fever', 'cough', 'vomiting', 'headache', 'bite', 'other']],
    [
      'battery-or-magnet',
      '1-5',
      ['swallowed-object', 'poison', 'ear', 'nose', 'belly-pain', 'vomiting'],
    ],
    ['belly-after-surgery', 'adult', ['belly-pain', 'vomiting', 'bowel', 'other']],
    ['fever-after-surgery', 'adult', ['fever', 'wound', 'limb-pain', 'urine', 'other']],
    ['after-pregnancy-end', 'adult', ['belly-pain', 'gynaecology', 'fever']],
    ['faint-and-blood-loss', 'adult', ['faint', 'bowel', 'belly-pain', 'gynaecology', 'other']],
    ['dialysis-or-adrenal', 'adult', ['fatigue', 'faint', 'vomiting', 'palpitations', 'weakness']],
    ['pressure-and-symptoms', 'adult', ['palpitations', 'headache', 'faint', 'other']],
    ['lung-disease-flare', 'adult', ['cough', 'breathing']],
    ['young-wheeze', '1-5', ['cough', 'breathing', 'allergy']],
    ['smoke-inhaled', 'adult', ['burn', 'breathing', 'poison', 'accident']],
    ['widespread-after-intake', '6-11', ['allergy', 'rash']],
  ])('catches %s at age %s', (sign, age, codes) => {
    expect(codes.filter((code) => levelOf(code, age, { yes: [sign] }) > 2)).toEqual([]);
  });
});
