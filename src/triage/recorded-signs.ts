import { type Assessment } from '@/models/assessment';

import { findComplaint, signsOf } from './complaint';
import { other } from './content/complaints/other';
import { type Sign } from './content/define';

/**
 * The signs answered yes, read by id and not by replaying the screens, since a saved assessment
 * may come from another content. Ids that this content lacks are left out.
 */
export function recordedSigns({ complaintCode, ageBand, answers }: Assessment): Sign[] {
  const known = signsOf(findComplaint(complaintCode) ?? other, ageBand);
  return answers.flatMap(({ questionId, value }) =>
    known.filter(({ id }) => id === (value === true ? questionId : value))
  );
}
