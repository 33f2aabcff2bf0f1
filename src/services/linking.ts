import { type Point, type TravelMode } from '@balise/contract/travel';

/** Never rejects. False means that the device has no app for the job. */
export interface Linking {
  call(number: string): Promise<boolean>;
  text(number: string): Promise<boolean>;
  openMaps(place: Point & { name: string }, mode: TravelMode): Promise<boolean>;
  openSettings(): Promise<boolean>;
}
