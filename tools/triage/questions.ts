import { blindForm } from './blind-form';
import { runCommand } from './command';

runCommand(blindForm);
