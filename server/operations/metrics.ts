import { Histogram, Registry } from 'prom-client';

const REQUEST_BUCKETS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** Labels are route patterns and department ids: nothing that a client typed. */
export function createMetrics() {
  const registry = new Registry();
  const requests = new Histogram({
    name: 'balise_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: REQUEST_BUCKETS,
    registers: [registry],
  });
  const deliveries = new Histogram({
    name: 'balise_delivery_seconds',
    help: 'Time from queueing a message to its acceptance over MLLP or FHIR',
    labelNames: ['department'],
    buckets: [...REQUEST_BUCKETS, 60, 300],
    registers: [registry],
  });
  return {
    registry,
    observeRequest: (method: string, route: string, status: number, ms: number) =>
      requests.observe({ method, route, status }, ms / 1000),
    observeDelivery: (department: string, ms: number) =>
      deliveries.observe({ department }, ms / 1000),
  };
}
export type Metrics = ReturnType<typeof createMetrics>;
