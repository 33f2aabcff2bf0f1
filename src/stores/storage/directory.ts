import { type Department } from '@balise/contract/department';
import { type Occupancy } from '@balise/contract/occupancy';
import { type Person } from '@balise/contract/person';
import { type TravelMode } from '@balise/contract/travel';

import { type Ledger, type PatientDetails } from '@/models/announcement';
import { type Assessment } from '@/models/assessment';

/** Raise it with any change to the shapes below, and migrate older records where they are read. */
export const FORMAT_VERSION = 1;

export interface DeviceReg {
  installId: string;
  /** Proves to the server that a push token is this installation's. */
  secret: string;
  pushToken: string | null;
}

export interface Stored {
  storageKey: string;
  device: DeviceReg;
  profile: Person;
  /** Without the patient's details, so that it fits one value and changes in one write. */
  ledger: Ledger;
  patient: PatientDetails;
  assessments: Assessment[];
  settings: { notificationsOn: boolean; travelMode: TravelMode };
  waits: { departments: Department[] | null; occupancy: Occupancy[] };
  clock: { offset: number; serverTime: number; latest: number };
}
export type StoredKey = keyof Stored;

/** Everything that the app stores. A record in parts uses the keys `name.0`, `name.1`… */
export const DIRECTORY: Record<StoredKey, { secure: boolean; inParts?: true }> = {
  storageKey: { secure: true },
  device: { secure: true },
  profile: { secure: true },
  ledger: { secure: true },
  patient: { secure: true, inParts: true },
  assessments: { secure: false },
  settings: { secure: false },
  waits: { secure: false },
  clock: { secure: false },
};
