import { skipToken } from '@tanstack/react-query';

import { outlookFor } from '@/lib/outlook';
import { straightLine } from '@/lib/straight-line';

import { useApp } from './use-app';
import { useDepartments } from './use-departments';
import { useLiveQuery } from './use-live-query';
import { useNow } from './use-now';
import { usePosition } from './use-position';
import { useStored } from './use-stored';

// About 100 m: enough to rank by, and a wavering fix then neither refetches nor reorders the list.
const toBlock = (degrees: number) => Number(degrees.toFixed(3));

/** Every department with its wait and, given a position, the journey there. */
export function useOutlooks() {
  const { backend } = useApp().services;
  const { departments, occupancy, ...loading } = useDepartments();
  const { point } = usePosition();
  const mode = useStored('settings', (settings) => settings.travelMode);
  const now = useNow();
  const from = point && { lat: toBlock(point.lat), lng: toBlock(point.lng) };
  const { data: travelTimes } = useLiveQuery(
    ['travel-times', from, mode],
    from ? () => backend.listTravelTimes(from, mode) : skipToken
  );

  const outlooks = departments.map((department) => {
    const isOwn = ({ departmentId }: { departmentId: string }) => departmentId === department.id;
    const routed = travelTimes?.find(isOwn);
    const estimate = point ? straightLine(point, department, mode) : undefined;
    const travel = routed ? { ...routed, estimated: false } : estimate;
    return outlookFor({ department, occupancy: occupancy.find(isOwn), travel }, now);
  });
  return { outlooks, ...loading };
}
