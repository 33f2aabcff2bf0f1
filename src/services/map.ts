import { type Point } from '@balise/contract/travel';
import { type ComponentType } from 'react';

export interface MapProps {
  destination: Point;
  start?: Point;
  /** The line of a real route. Without it, a dashed straight line joins start and destination. */
  path?: Point[];
}

/** Fills its parent, which gives it a size and a text alternative. */
export type MapComponent = ComponentType<MapProps>;
