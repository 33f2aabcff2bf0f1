import { genevaClock, MINUTE_MS } from '@balise/contract/geneva-time';
import { type CrowdingLevel } from '@balise/contract/occupancy';

const USUAL_WAIT_MINUTES: Record<string, number> = {
  'hug-adult': 80,
  'hug-paediatric': 55,
  'hug-ophthalmology': 50,
  'la-tour-adult': 42,
};
const SMALL_UNIT_WAIT_MINUTES = 25;
const BUSIEST_HOUR = 18;
const MINUTES_PER_PATIENT = 4.5;

function levelOf(waitMinutes: number): CrowdingLevel {
  if (waitMinutes < 30) return 'low';
  if (waitMinutes < 70) return 'moderate';
  return waitMinutes < 120 ? 'high' : 'saturated';
}

/** A daily tide with swells of each department's own. The same instant always gives the same. */
export function crowdingAt(departmentId: string, instant: number) {
  const [hours = 0, minutes = 0] = genevaClock(instant).time.split(':').map(Number);
  const tide = 1 + 0.35 * Math.cos((2 * Math.PI * (hours + minutes / 60 - BUSIEST_HOUR)) / 24);
  const phase = Buffer.from(departmentId).reduce((sum, byte) => sum + byte);
  const swell = (periodMinutes: number) =>
    Math.sin(phase + (2 * Math.PI * instant) / (periodMinutes * MINUTE_MS));
  const usual = USUAL_WAIT_MINUTES[departmentId] ?? SMALL_UNIT_WAIT_MINUTES;
  const waitMinutes = Math.round(usual * tide * (1 + 0.25 * swell(197) + 0.07 * swell(47)));
  return {
    waitMinutes,
    patientsWaiting: Math.round(waitMinutes / MINUTES_PER_PATIENT + swell(31)),
    level: levelOf(waitMinutes),
    updatedAt: new Date(instant).toISOString(),
  };
}
