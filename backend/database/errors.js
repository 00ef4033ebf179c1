// PostgreSQL's classes 08 (connection), 53 (out of resources) and 57 (timed out, shutting down or
// starting), and its deadlock, which an import can cause. Then the socket's errors, then SQLite's.
const OUTAGE_CODE =
  /^(08|53|57|40P01|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|FULL|IOERR))/;

// The errors that `pg` raises itself carry no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The database cannot answer now, and the same request may succeed later. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
