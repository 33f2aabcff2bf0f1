import { expect } from '@playwright/test';

import { testKeyOf } from '../../../dev/hospital/demo-departments';

/** Client of the hospital API, authenticated as `departmentId`. */
export function createHospitalClient(departmentId) {
  async function sendRequest(method, path, body?) {
    const response = await fetch(`${process.env.APP_URL}/api/hospital${path}`, {
      method,
      headers: {
        authorization: `Bearer ${testKeyOf(departmentId)}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    expect(response.ok, `${method} ${path} returned ${response.status}`).toBe(true);
    return response.json();
  }
  return {
    putOccupancy: (occupancy) => sendRequest('PUT', '/occupancy', occupancy),
    markReceived: (reference) => sendRequest('POST', `/announcements/${reference}/received`),
    markArrived: (reference) => sendRequest('POST', `/announcements/${reference}/arrived`),
    async findAnnouncement(reference) {
      const announcements = await sendRequest('GET', '/announcements');
      return announcements.find((announcement) => announcement.reference === reference);
    },
  };
}
