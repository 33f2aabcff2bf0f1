import { type FastifyRequest } from 'fastify';

import { type Context } from '../context';
import { bearerOf, unauthorized } from '../http/credentials';
import { departmentOfKey } from './keys';

declare module 'fastify' {
  interface FastifyRequest {
    /** The one department that the caller may reach. Set by `requireHospitalKey`. */
    departmentId: string;
  }
}

/** Asks the database each time, so that a revoked key stops at once on every instance. */
export function requireHospitalKey({ db }: Context) {
  return async (request: FastifyRequest): Promise<void> => {
    const departmentId = await departmentOfKey(db, bearerOf(request));
    if (!departmentId) {
      throw unauthorized('Send a valid key of the department as "Authorization: Bearer KEY".');
    }
    request.departmentId = departmentId;
  };
}
