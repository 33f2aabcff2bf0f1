import { announcementStatusSchema } from '@balise/contract/announcement';
import { departmentSchema } from '@balise/contract/department';
import { occupancySchema } from '@balise/contract/occupancy';
import { problemSchema } from '@balise/contract/problem';
import { addressSchema, type Point, routeSchema, travelTimeSchema } from '@balise/contract/travel';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { type ZodType } from 'zod';

import { type Backend, BackendError, TIMEOUT_MS } from './backend';

const NO_CONTENT = 204;

const coordinates = ({ lat, lng }: Point) => `${lat.toFixed(5)},${lng.toFixed(5)}`;
const path = (...segments: string[]) => `/${segments.map(encodeURIComponent).join('/')}`;

const withSecret = (secret: string, request: AxiosRequestConfig): AxiosRequestConfig => ({
  ...request,
  headers: {
    Authorization: `Bearer ${secret}`,
    // axios would label a POST without a body as a form.
    'Content-Type': request.data ? 'application/json' : false,
  },
});

export function createHttpBackend(baseUrl: string): Backend {
  const timeListeners = new Set<(serverTime: number) => void>();

  function reportTime({ headers }: AxiosResponse, askedAt: number) {
    // A reply that waited while the app was suspended tells a time long past.
    if (Date.now() - askedAt > TIMEOUT_MS) return;
    // A cache on the way keeps the original date, and says how long it held the reply.
    const serverTime = Date.parse(headers.date) + Number(headers.age ?? 0) * 1000;
    if (Number.isFinite(serverTime)) timeListeners.forEach((listener) => listener(serverTime));
  }

  /** A reply outside the contract comes from a captive portal or a proxy, and proves nothing. */
  async function call<T = void>(request: AxiosRequestConfig, schema?: ZodType<T>): Promise<T> {
    const askedAt = Date.now();
    const response = await axios
      .request({ baseURL: baseUrl, timeout: TIMEOUT_MS, validateStatus: null, ...request })
      .catch(() => Promise.reject(new BackendError('no_answer')));

    if (response.status >= 300) {
      const problem = problemSchema.safeParse(response.data).data;
      if (problem) reportTime(response, askedAt);
      throw new BackendError(problem?.code ?? 'no_answer');
    }
    const reply = schema?.safeParse(response.data);
    if (!(reply?.success ?? response.status === NO_CONTENT)) throw new BackendError('no_answer');
    reportTime(response, askedAt);
    return reply?.data as T;
  }

  const callAnnouncement = (secret: string, request: AxiosRequestConfig) =>
    call(withSecret(secret, request), announcementStatusSchema);

  const callDevice = (installId: string, secret: string, request: AxiosRequestConfig) =>
    call(withSecret(secret, { ...request, url: path('devices', installId) }));

  return {
    listDepartments: () => call({ url: '/departments' }, departmentSchema.array()),
    listOccupancy: () => call({ url: '/occupancy' }, occupancySchema.array()),
    readHistory: (departmentId, hours) =>
      call(
        { url: path('occupancy', departmentId, 'history'), params: { hours } },
        occupancySchema.array()
      ),
    findRoute: (from, to, mode) =>
      call(
        { url: '/route', params: { from: coordinates(from), to: coordinates(to), mode } },
        routeSchema
      ),
    listTravelTimes: (from, mode) =>
      call(
        { url: '/travel-times', params: { from: coordinates(from), mode } },
        travelTimeSchema.array()
      ),
    findAddresses: (q) => call({ url: '/addresses', params: { q } }, addressSchema.array()),
    announce: (data, secret, signal) =>
      callAnnouncement(secret, { method: 'POST', url: '/announcements', data, signal }),
    readAnnouncement: (id, secret) => callAnnouncement(secret, { url: path('announcements', id) }),
    delayAnnouncement: (serverId, secret, etaMinutes) =>
      callAnnouncement(secret, {
        method: 'PATCH',
        url: path('announcements', serverId),
        data: { etaMinutes },
      }),
    cancelAnnouncement: (id, secret) =>
      callAnnouncement(secret, { method: 'POST', url: path('announcements', id, 'cancel') }),
    putDevice: (installId, secret, pushToken) =>
      callDevice(installId, secret, { method: 'PUT', data: { pushToken } }),
    deleteDevice: (installId, secret) => callDevice(installId, secret, { method: 'DELETE' }),
    onServerTime(listener) {
      timeListeners.add(listener);
      return () => timeListeners.delete(listener);
    },
  };
}
