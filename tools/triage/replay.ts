import { readFileSync, statSync } from 'node:fs';

import { runCommand } from './command';
import { replaySheets } from './sheets';

const MAX_FILE_MEGABYTES = 20;

runCommand(([file, ...rest]) => {
  if (!file || rest.length > 0) throw new Error('Usage: npm run triage:replay -- FILE');
  if (statSync(file).size > MAX_FILE_MEGABYTES * 1e6)
    throw new Error(`${file} is larger than ${MAX_FILE_MEGABYTES} MB`);
  const results = replaySheets(readFileSync(file, 'utf8'));
  if (results.length === 0) throw new Error(`${file} holds no answer sheet`);
  return results.map((result) => JSON.stringify(result));
});
