export interface Travel {
  meters: number;
  minutes: number;
  /** Worked out from the straight line, for want of a route. */
  estimated: boolean;
}
