import { isOutage } from '../database/errors.js';

/** One line for the operator, where a driver's own message does not say what it is about. */
export function explain(error) {
  // A failed connection to a host with several addresses has only its parts' messages.
  const message = error.message || error.errors?.[0].message;

  if (isOutage(error)) return `The database is not available (${message}).`;
  if (error.code === 'ERR_INVALID_URL') {
    return "The PostgreSQL URL cannot be read. Percent-encode the password's signs, or use PGPASSWORD.";
  }
  if (/^SASL: .*password must be/.test(message)) {
    return 'PostgreSQL wants a password. Put it in the URL or in PGPASSWORD.';
  }
  if (error.severity) return `PostgreSQL refused: ${message}.`;
  if (/^SQLITE_(NOTADB|CANTOPEN|READONLY|CORRUPT)/.test(error.code) || error.syscall === 'mkdir') {
    return `The database cannot be used (${message}). Check DATA_DIR.`;
  }
  return message;
}
