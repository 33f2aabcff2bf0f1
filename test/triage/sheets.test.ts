import { readFileSync } from 'node:fs';
import path from 'node:path';

import { replaySheets } from '../../tools/triage/sheets';

// Levels outside a sheet's `accepted` list. docs/self-check.md gives the cause of each.
const KNOWN_MISMATCH_LEVELS = {
  'semigran-11': 3,
  'semigran-23': 4,
  'semigran-43': 3,
  'levine-13': 2,
  'levine-15': 2,
  'levine-16': 2,
  'levine-17': 2,
  'levine-18': 2,
  'levine-19': 2,
  'levine-20': 2,
  'esi-015': 1,
  'esi-056': 1,
  'esi-066': 1,
  'esi-099': 3,
  'esi-142': 3,
  'esi-143': 3,
};

const jsonLines = readFileSync(path.join(__dirname, 'sheets.jsonl'), 'utf8');
const sheets = jsonLines
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const results = replaySheets(jsonLines).map((result, index) => ({
  ...result,
  accepted: sheets[index].accepted,
}));

const isKnownMismatch = ({ id }) => id in KNOWN_MISMATCH_LEVELS;
const isExact = ({ level, accepted }) => accepted.includes(level);
const isUrgentEnough = ({ level, accepted }) => level <= Math.max(...accepted);
const isLabelledSelfCare = ({ accepted }) => Math.min(...accepted) === 4;
const getMatchRatio = (rows, predicate) => rows.filter(predicate).length / rows.length;

describe('the answer sheets', () => {
  it('cover all 249 cases', () => {
    expect(results).toHaveLength(249);
  });

  it.each(results.filter((result) => !isKnownMismatch(result)))(
    '$id gets a level that its label accepts',
    ({ level, accepted }) => {
      expect(accepted).toContain(level);
    }
  );

  it.each(results.filter(isKnownMismatch))('$id keeps its documented level', ({ id, level }) => {
    expect(level).toBe(KNOWN_MISMATCH_LEVELS[id]);
  });

  it('take a median of at most 12 question screens', () => {
    expect(getMatchRatio(results, ({ questions }) => questions <= 12)).toBeGreaterThan(0.5);
  });
});

describe('the Semigran and Levine sheets', () => {
  const vignetteResults = results.filter(({ id }) => /^(semigran|levine)-/.test(id));

  it('get a level that is urgent enough in at least 97% of cases', () => {
    expect(getMatchRatio(vignetteResults, isUrgentEnough)).toBeGreaterThanOrEqual(0.97);
  });

  it('get an accepted level in at least 85% of cases', () => {
    expect(getMatchRatio(vignetteResults, isExact)).toBeGreaterThanOrEqual(0.85);
  });

  it('get level 4 in at least 70% of self-care cases', () => {
    const selfCareResults = vignetteResults.filter(isLabelledSelfCare);
    expect(getMatchRatio(selfCareResults, isExact)).toBeGreaterThanOrEqual(0.7);
  });
});
