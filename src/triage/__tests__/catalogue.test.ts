import { AGE_BANDS } from '@balise/contract/age';

import { complaintLabel, complaintsFor, searchComplaints } from '../catalogue';

const found = (age, typed) => searchComplaints(age, typed).map(({ value }) => value);

describe('the complaint list', () => {
  it.each(AGE_BANDS)(
    'is alphabetical at age %s, ends with « Autre » and finds each label',
    (age) => {
      const labels = complaintsFor(age).map(({ label }) => label);
      expect(labels.pop()).toBe('Autre');
      expect(labels).toEqual(labels.toSorted((a, b) => a.localeCompare(b, 'fr')));
      expect(labels.map((label) => searchComplaints(age, label)[0].label)).toEqual(labels);
      expect(searchComplaints(age, '  ')).toEqual(complaintsFor(age));
    }
  );

  it('offers complaints by age', () => {
    expect(found('adult', '').length).toBeGreaterThan(30);
    expect(found('adult', '')).not.toContain('baby-unwell');
    expect(found('0-1', '')).not.toContain('headache');
    expect(found('12-15', '')).toContain('pregnancy');
  });

  it.each([
    ['adult', 'gastro', 'vomiting'],
    ['adult', 'FIEVRE', 'fever'],
    ['adult', 'fiev', 'fever'],
    ['adult', 'tombée', 'accident'],
    ['1-5', 'mon fils est tombé', 'accident'],
    ['1-5', 'elle est tombée sur la tête', 'head-injury'],
    ['adult', 'mal a la tete', 'headache'],
    ['adult', 'mal a la t', 'headache'],
    ['adult', "j'ai mal aux dents", 'mouth'],
    ['adult', 'oeil', 'eye'],
    ['adult', 'mal au cœur', 'chest-pain'],
    ['adult', 'coup de soleil', 'burn'],
    ['adult', 'je suis enceinte et je saigne', 'pregnancy'],
    ['12-15', 'je veux mourir', 'distress'],
    ['1-5', 'il a avalé une pile', 'swallowed-object'],
    ['1-5', 'a avalé des médicaments', 'poison'],
    ['0-1', 'mon bébé a de la fièvre', 'fever'],
    ['0-1', 'bébé chaud', 'fever'],
  ])('at age %s, leads from "%s" to %s', (age, typed, code) => {
    expect(found(age, typed)[0]).toBe(code);
  });

  it('falls back on « Autre »', () => {
    expect(found('adult', 'zzz(*')).toEqual(['other']);
    expect(complaintLabel('withdrawn')).toBe('Autre');
  });
});
