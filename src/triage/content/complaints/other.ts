import { GENERAL_ADVICE } from '../care';
import { type Complaint } from '../define';
import { SURVEY } from '../signs/survey';

export const other: Complaint = {
  code: 'other',
  label: 'Autre',
  synonyms: '',
  ...SURVEY,
  consultAfterDays: 7,
  advice: GENERAL_ADVICE,
};
