import { type Point } from '@balise/contract/travel';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface Fix {
  point: Point;
  ageMs: number;
}

/** Only `requestPermission` may prompt. */
export interface Location {
  readPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  readLastFix(): Promise<Fix | null>;
  /** Rejects if location is switched off, and may never settle indoors. */
  locate(): Promise<Point>;
}
