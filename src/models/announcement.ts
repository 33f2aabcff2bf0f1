import { type PatientType } from '@balise/contract/age';
import { type AnnouncementRequest, type AnnouncementStatus } from '@balise/contract/announcement';
import { type AnnouncementState } from '@balise/contract/announcement-state';
import { type Department } from '@balise/contract/department';
import { type ProblemCode } from '@balise/contract/problem';
import { type TravelMode } from '@balise/contract/travel';

/** Lives in secure storage only, and is erased when the notice ends. */
export type PatientDetails = Pick<
  AnnouncementRequest,
  'firstName' | 'lastName' | 'birthDate' | 'phone' | 'note' | 'summary'
>;

export interface AnnouncementDraft {
  /** Copied, so that the status can name and call the department with no list at hand. */
  department: Pick<Department, 'id' | 'name' | 'phone'>;
  assessmentId?: string;
  patientType: PatientType;
  patient: PatientDetails;
  etaMinutes: number;
  travelMode: TravelMode;
}

export interface Announcement extends Omit<AnnouncementDraft, 'patient'> {
  id: string;
  state: AnnouncementState;
  patient: PatientDetails | null;
  /** The server's latest word; null until it has accepted the notice. */
  status: AnnouncementStatus | null;
  /** Why the state is `failed`. */
  failure: ProblemCode | 'no_answer' | null;
  createdAt: string;
  updatedAt: string;
}

/** What the server asks for before it reads or changes a notice. */
interface NoticeKey {
  id: string;
  secret: string;
}

/**
 * All that the phone has open with the server. A notice leaves the phone only once no cancel is
 * owed, so at most one ever is.
 */
export interface Ledger {
  current: (Announcement & NoticeKey) | null;
  /** `silent` when the app tidies up after a lapsed notice, and the user asked for nothing. */
  owedCancel: (NoticeKey & { silent?: true }) | null;
}
