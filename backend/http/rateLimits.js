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

// The counters live in the database, so that they hold across processes and restarts.
const databaseStore = ({ db, now }) =>
  class {
    incr(key, done, windowMs) {
      const instant = now();
      countHit(db, digest(key), instant, windowMs).then(
        ({ hits, resetsAt }) => done(null, { current: hits, ttl: Date.parse(resetsAt) - instant }),
        done,
      );
    }

    child() {
      return this;
    }
  };

export async function limitRates(app, context) {
  await app.register(rateLimit, { global: false, store: databaseStore(context) });

  const limitersOf = (name) =>
    RATE_LIMITS[name].map(([subject, max, timeWindow], index) =>
      app.createRateLimit({
        max,
        timeWindow,
        keyGenerator: (request) => `${name} ${index} ${subject(request)}`,
      }),
    );

  app.addHook('onRoute', (route) => {
    if (!route.config?.limit) return;
    const limiters = limitersOf(route.config.limit);

    route.preHandler = async (request) => {
      for (const count of limiters) {
        const { isExceeded, ttlInSeconds: retryAfter } = await count(request);
        if (isExceeded)
          throw new Refusal(429, 'rate_limited', 'Too many requests.', { retryAfter });
      }
    };
  });
}
