import { type AgeBand } from '@balise/contract/age';
import { foldText } from '@balise/contract/text';

import { findComplaint } from './complaint';
import { COMPLAINTS } from './content/complaints';
import { other } from './content/complaints/other';
import { type Complaint, suits } from './content/define';
import { relevance, searchWords } from './search';
import { type Option } from './types';

const MAX_SEARCH_LENGTH = 200;
/** A match this far below the best one is noise, such as « mal » in « mal à la tête ». */
const NOISE_RATIO = 0.25;

function namedComplaints(ageBand: AgeBand): Complaint[] {
  return COMPLAINTS.filter((complaint) => complaint !== other && suits(complaint, ageBand))
    .map((complaint) => ({ complaint, key: foldText(complaint.label).replace(/\W/g, ' ') }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ complaint }) => complaint);
}

function withOther(complaints: Complaint[]): Option[] {
  return [...complaints, other].map(({ code, label }) => ({ value: code, label }));
}

/** Alphabetical, with « Autre » last. */
export function complaintsFor(ageBand: AgeBand): Option[] {
  return withOther(namedComplaints(ageBand));
}

/** Best first, with « Autre » last so that the list is never empty. */
export function searchComplaints(ageBand: AgeBand, typed: string): Option[] {
  const words = searchWords(typed.slice(0, MAX_SEARCH_LENGTH));
  if (words.length === 0) return complaintsFor(ageBand);
  const scored = namedComplaints(ageBand).map((complaint) => ({
    complaint,
    score: relevance(complaint, words),
  }));
  const floor = Math.max(...scored.map(({ score }) => score)) * NOISE_RATIO;
  return withOther(
    scored
      .filter(({ score }) => score > floor)
      .sort((a, b) => b.score - a.score)
      .map(({ complaint }) => complaint)
  );
}

/** A saved assessment may name a complaint that this content no longer has. */
export function complaintLabel(code: string): string {
  return (findComplaint(code) ?? other).label;
}
