const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export function createDepartment(overrides = {}) {
  return { id: 'department', name: 'Urgences', kind: 'adult', ...overrides };
}

export function createOccupancy(waitMinutes, timestamp) {
  const updatedAt = new Date(timestamp).toISOString();
  return { waitMinutes, patientsWaiting: 3, level: 'low', updatedAt };
}

/** Returns a schedule with the same `period` on every weekday. */
export function createSchedule(period, exceptions = []) {
  return { weekly: Object.fromEntries(WEEKDAYS.map((day) => [day, [period]])), exceptions };
}
