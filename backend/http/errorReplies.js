import { isOutage } from '../database/errors.js';
import { notFound, Refusal } from '../errors.js';

const RETRY_OUTAGE_AFTER_SECONDS = 5;

// Fastify's own messages can quote the request, so they are replaced.
const FRAMEWORK_REFUSALS = {
  413: ['too_large', 'The body is too large.'],
  415: ['not_json', 'The body must be application/json.'],
};

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if ([403, 404, 414].includes(error.statusCode)) return notFound();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const [code, message] = FRAMEWORK_REFUSALS[error.statusCode] ?? [
      'unreadable',
      'The request cannot be read.',
    ];
    return new Refusal(error.statusCode, code, message);
  }
  if (isOutage(error)) {
    return new Refusal(503, 'unavailable', 'The database is not available. Try again shortly.', {
      retryAfter: RETRY_OUTAGE_AFTER_SECONDS,
    });
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

export function replyWithError(error, request, reply) {
  const { statusCode, code, message, details } = toRefusal(error);
  const { retryAfter, ...shown } = details;

  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Request failed');
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ error: { code, message, fields: {}, ...shown } });
}
