import { ping } from '../database/connection.js';

/** Rejects while the database is out of reach. */
export const checkHealth = ({ db }) => ping(db);
