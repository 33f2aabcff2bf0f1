import { type AnnouncementRequest, type AnnouncementStatus } from '@balise/contract/announcement';
import { type DepartmentKind } from '@balise/contract/department';
import { type CrowdingLevel } from '@balise/contract/occupancy';
import { type Schedule } from '@balise/contract/opening-hours';
import { type Generated } from 'kysely';

import { type Intake } from '../intake/intake-schema';

interface DepartmentRow {
  id: string;
  name: string;
  kind: DepartmentKind;
  lat: number;
  lng: number;
  address: string;
  phone: string;
  schedule: Schedule | null;
  accepts_announcements: boolean;
  intake: Intake;
  withdrawn: boolean;
  /** Since when the hospital has been unreachable, or has left a notice uncollected. */
  failing_since: Date | null;
}

interface HospitalKeyRow {
  id: Generated<number>;
  department_id: string;
  key_hash: Buffer;
  created_at: Generated<Date>;
}

export interface ReadingRow {
  department_id: string;
  updated_at: Date;
  wait_minutes: number;
  patients_waiting: number;
  level: CrowdingLevel;
}

/** All that a notice says about its patient. It is stored in one column, and nowhere else. */
export type NoticeDetails = Omit<AnnouncementRequest, 'id' | 'installId' | 'departmentId'>;

export interface AnnouncementRow {
  id: string;
  client_id: string;
  secret_hash: Buffer;
  reference: string;
  /** Null for a cancel that overtook its notice. */
  department_id: string | null;
  /** Null once erased, like `details`. */
  install_id: string | null;
  details: NoticeDetails | null;
  state: AnnouncementStatus['state'];
  revision: number;
  sent_at: Date;
  expected_at: Date;
  expires_at: Date;
  received_at: Date | null;
  ended_at: Date | null;
}

export type MessageKind = 'notice' | 'update' | 'cancel';

/** A message that the hospital does not have yet. */
interface OutboxRow {
  announcement_id: string;
  revision: number;
  department_id: string;
  kind: MessageKind;
  expected_at: Date;
  created_at: Date;
  next_attempt_at: Date;
  /** Tells one sender's notices from another's. Null in updates and cancels. */
  sender: string | null;
  attempts: Generated<number>;
  refusals: Generated<number>;
  unanswered: Generated<boolean>;
  set_aside: Generated<boolean>;
}

interface DeviceRow {
  install_id: string;
  secret_hash: Buffer;
  push_token: string;
  updated_at: Date;
}

export interface Tables {
  departments: DepartmentRow;
  hospital_keys: HospitalKeyRow;
  occupancy: ReadingRow;
  announcements: AnnouncementRow;
  retired_references: { reference: string };
  outbox: OutboxRow;
  devices: DeviceRow;
  quotas: { key: string; used: number; allowed: number; started_at: Date };
}
