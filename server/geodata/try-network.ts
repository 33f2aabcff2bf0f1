import { metersBetween } from '@balise/contract/distance';
import { shiftDate } from '@balise/contract/geneva-time';
import type { Point, Route, TravelMode } from '@balise/contract/travel';

import { EngineClient } from '../routing/engine-client';
import type { TimetableSpan } from './network';

// Cornavin, Plainpalais, Servette and Rive: any usable data joins two of them by road and by tram.
const LANDMARKS: Point[] = [
  { lat: 46.2098, lng: 6.1425 },
  { lat: 46.1985, lng: 6.1428 },
  { lat: 46.2148, lng: 6.1297 },
  { lat: 46.2017, lng: 6.1535 },
];

const JOURNEYS = LANDMARKS.flatMap((from, index) =>
  LANDMARKS.slice(0, index).map((to) => ({ from, to }))
).sort((a, b) => metersBetween(b.from, b.to) - metersBetween(a.from, a.to));

/** The engine's tools can end well and leave tiles that route nowhere. */
export async function tryNetwork(buildDir: string, timetable: TimetableSpan | undefined) {
  const engine = new EngineClient(buildDir);
  const tomorrow = timetable && [shiftDate(timetable.firstDate, 1), timetable.lastDate].sort()[0];
  const departAt = tomorrow ? Date.parse(`${tomorrow}T06:15Z`) : Date.now();

  async function expectRoute(
    mode: TravelMode,
    isUsable: (route: Route) => boolean,
    problem: string
  ) {
    for (const { from, to } of JOURNEYS) {
      const [route] = await engine.plan({ from, destinations: [to], mode, departAt });
      if (route && isUsable(route)) return;
    }
    throw new Error(`${problem} across the centre of Geneva.`);
  }

  try {
    await expectRoute('car', Boolean, 'The roads give no car route');
    await expectRoute('walk', Boolean, 'The roads give no walk');
    if (timetable) {
      const rides = (route: Route) => route.steps.some((step) => step.transit);
      await expectRoute(
        'transit',
        rides,
        `On the morning of ${tomorrow} the timetable gives no ride`
      );
    }
  } finally {
    await engine.close();
  }
}
