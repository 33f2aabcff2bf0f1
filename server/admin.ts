import { Command } from 'commander';

import { departmentsCommand } from './departments/commands';
import { geodataCommand } from './geodata/commands';
import { keysCommand } from './hospital-keys/commands';
import { exitWith } from './lib/exit';

new Command('admin')
  .description('Manages the Balise database at DATABASE_URL, after migrating it.')
  .addCommand(departmentsCommand)
  .addCommand(keysCommand)
  .addCommand(geodataCommand)
  .parseAsync()
  .catch(exitWith);
