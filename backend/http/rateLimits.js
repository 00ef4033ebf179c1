import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { countHit } from '../database/rateCounters.js';
import { Refusal } from '../errors.js';
import { digest } from '../services/secrets.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const address = (request) => normalizeIP(request.ip ?? '');
const user = (request) => request.user.id;
const email = (request) => request.body.email;
const emailAtAddress = (request) => `${email(request)} ${address(request)}`;

/**
 * What a route's `config.limit` may name: `[whose requests are counted, most, window]`.
 * A request stops at the first limit that it exceeds and is not counted against the rest. So one
 * address cannot use up the limit of an email, nor one user that of a restaurant's Wi-Fi.
 */
export const RATE_LIMITS = {
  signUp: [[address, 60, HOUR]],
  signIn: [
    [address, 200, HOUR],
    [emailAtAddress, 10, 15 * MINUTE],
    [email, 100, HOUR],
  ],
  passwordReset: [
    [address, 60, HOUR],
    [emailAtAddress, 10, HOUR],
    [email, 50, HOUR],
  ],
  passwordChange: [[user, 10, HOUR]],
  report: [
    [user, 120, HOUR],
    [address, 1000, HOUR],
  ],
  flag: [
    [user, 60, HOUR],
    [address, 300, HOUR],
  ],
  claim: [
    [user, 20, DAY],
    [address, 60, DAY],
  ],
  listing: [
    [user, 60, HOUR],
    [address, 200, HOUR],
  ],
  ownerDetails: [[user, 120, HOUR]],
};

/** Of any kind, from one address to one process. It leaves room for a carrier's many phones. */
export const REQUESTS_A_MINUTE = 1200;

const tooMany = (waitMs) =>
  new Refusal(429, 'rate_limited', 'Too many requests.', { retryAfter: Math.ceil(waitMs / 1000) });

/** Counts every request but the health check. It counts in memory, so a read writes nothing. */
export async function limitAllRequests(app) {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: REQUESTS_A_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: address,
  });

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.unlimited) return;
    const { isExceeded, ttl } = await count(request);
    if (isExceeded) throw tooMany(ttl);
  });
}

/** These counters live in the database, so that they hold across processes and restarts. */
export function limitActions(app, { db, now }) {
  app.addHook('preHandler', async (request) => {
    const name = request.routeOptions.config.limit;
    if (!name) return;

    const instant = now();
    for (const [index, [subject, most, windowMs]] of RATE_LIMITS[name].entries()) {
      const key = digest(`${name} ${index} ${subject(request)}`);
      const { hits, resetsAt } = await countHit(db, key, instant, windowMs);
      if (hits > most) throw tooMany(Date.parse(resetsAt) - instant);
    }
  });
}
