import { ProblemError } from '../http/problem';

const MAX_UNDER_WAY = 64;
// So that a flood from one address leaves room for everyone else.
const MAX_PER_ADDRESS = MAX_UNDER_WAY / 2;
const RETRY = { 'retry-after': 1 };

/** Bounds the queue in front of a slow resource, and refuses at once past the bound. */
export function createAdmission(what: string) {
  const underWay: string[] = [];
  return async function admit<Result>(address: string, work: () => Promise<Result>) {
    if (underWay.filter((other) => other === address).length >= MAX_PER_ADDRESS) {
      throw new ProblemError(
        'rate_limited',
        `At most ${MAX_PER_ADDRESS} ${what} at once from one address.`,
        RETRY
      );
    }
    if (underWay.length >= MAX_UNDER_WAY) {
      throw new ProblemError('unavailable', `Too many ${what} are under way.`, RETRY);
    }
    underWay.push(address);
    try {
      return await work();
    } finally {
      underWay.splice(underWay.indexOf(address), 1);
    }
  };
}
