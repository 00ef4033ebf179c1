// A crash report is rebuilt from the parts known to be safe. No pattern can recognise a diner's
// note, so nothing is let through merely for not looking private.

const FAILED_REQUEST = 'failed-request';
const WITHHELD = '(message withheld)';

// The wording of V8, Hermes and React for the usual bugs, which names code and quotes no data.
const CODE_ONLY_MESSAGES = [
  /^Cannot read properties of (null|undefined) \(reading '[A-Za-z_$]{1,30}'\)$/,
  /^Cannot read property '[A-Za-z_$]{1,30}' of (null|undefined)$/,
  /^Property '[A-Za-z_$]{1,30}' doesn't exist$/,
  /^[A-Za-z_$.]{1,30} is not (a function|defined)$/,
  /^Minified React error #\d+/,
];

const SAFE_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
];

const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

const safeMessage = (message) =>
  CODE_ONLY_MESSAGES.map((wording) => message.match(wording)?.[0]).find(Boolean) ?? WITHHELD;

// Sentry also makes a frame out of the page's address.
const isCodeFrame = ({ filename = '', colno }) =>
  colno !== undefined && /^app:\/\/\/[\w./-]+\.(js|bundle|jsbundle)$/.test(filename);

// A stack starts with its message, and Sentry takes any line of that with a position for a frame.
const isPartOf = (message, { lineno }) => new RegExp(`:0*${lineno}:\\d`).test(message);

const safeException = ({ type = '', value = '', mechanism, stacktrace }) => ({
  type: /^\w*Error$/.test(type) ? type : 'Error',
  value: safeMessage(value),
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: {
    frames: (stacktrace?.frames ?? []).filter(
      (frame) => isCodeFrame(frame) && !isPartOf(value, frame),
    ),
  },
});

/** `/restaurants/4f…/reports?lat=39.9` becomes `/restaurants/:id/reports`. */
const routeOf = (url) =>
  url
    .split('?')[0]
    .split('/')
    .map((segment) => (/^[a-z-]*$/.test(segment) ? segment : ':id'))
    .join('/');

export const failedRequestBreadcrumb = ({ status, code }, { method, url }) => ({
  type: 'http',
  category: FAILED_REQUEST,
  level: 'warning',
  data: { method: method.toUpperCase(), url: routeOf(url), status_code: status, reason: code },
});

/** Sentry's own breadcrumbs hold whole addresses, console output and the names of controls. */
export const scrubBreadcrumb = (breadcrumb) =>
  breadcrumb.category === FAILED_REQUEST ? breadcrumb : null;

export const scrubEvent = (event) => ({
  ...pick(event, SAFE_EVENT_FIELDS),
  exception: { values: (event.exception?.values ?? []).map(safeException) },
  breadcrumbs: event.breadcrumbs?.filter(scrubBreadcrumb),
  tags: pick(event.tags ?? {}, ['system']),
});
