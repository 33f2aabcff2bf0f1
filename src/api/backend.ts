import { type AnnouncementRequest, type AnnouncementStatus } from '@balise/contract/announcement';
import { type Department } from '@balise/contract/department';
import { type Occupancy } from '@balise/contract/occupancy';
import { type ProblemCode } from '@balise/contract/problem';
import {
  type Address,
  type Point,
  type Route,
  type TravelMode,
  type TravelTime,
} from '@balise/contract/travel';

export const TIMEOUT_MS = 10_000;

/** With `no_answer` the server may or may not have acted. */
export class BackendError extends Error {
  constructor(readonly code: ProblemCode | 'no_answer') {
    super(code);
  }
}

export function failureOf(error: unknown): BackendError['code'] {
  return error instanceof BackendError ? error.code : 'no_answer';
}

/** Every call rejects with a `BackendError`. */
export interface Backend {
  listDepartments(): Promise<Department[]>;
  listOccupancy(): Promise<Occupancy[]>;
  readHistory(departmentId: string, hours: number): Promise<Occupancy[]>;
  findRoute(from: Point, to: Point, mode: TravelMode): Promise<Route>;
  listTravelTimes(from: Point, mode: TravelMode): Promise<TravelTime[]>;
  findAddresses(query: string): Promise<Address[]>;
  announce(
    request: AnnouncementRequest,
    secret: string,
    signal?: AbortSignal
  ): Promise<AnnouncementStatus>;
  /** Takes the server's id or the phone's. */
  readAnnouncement(id: string, secret: string): Promise<AnnouncementStatus>;
  delayAnnouncement(
    serverId: string,
    secret: string,
    etaMinutes: number
  ): Promise<AnnouncementStatus>;
  /** Takes the server's id or the phone's. */
  cancelAnnouncement(id: string, secret: string): Promise<AnnouncementStatus>;
  putDevice(installId: string, secret: string, pushToken: string): Promise<void>;
  deleteDevice(installId: string, secret: string): Promise<void>;
  /** Reports the server's time, in epoch milliseconds, with each reply. */
  onServerTime(listener: (serverTime: number) => void): () => void;
}
