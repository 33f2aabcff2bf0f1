import { clinicianDocument } from './clinician-document';
import { runCommand } from './command';

runCommand(clinicianDocument);
