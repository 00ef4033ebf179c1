import { addDays, utcDate } from '@fee-guide/rules';
import { inTransaction } from '../database/connection.js';
import { lockUser } from '../database/locks.js';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSessionUser,
  insertSession,
  markSessionUsed,
} from '../database/sessions.js';
import { findUserByEmail } from '../database/users.js';
import { notSignedIn, Refusal } from '../errors.js';
import { digest, newToken, passwordMatches } from './secrets.js';

const IDLE_DAYS = 90;

const oldestLiveDay = (instant) => addDays(utcDate(instant), -IDLE_DAYS);

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'The email or the password is wrong.');

export async function startSession(trx, user, instant) {
  const token = newToken();
  await insertSession(trx, {
    tokenHash: digest(token),
    userId: user.id,
    lastUsedOn: utcDate(instant),
  });
  return { token, user };
}

export async function signIn({ db, now }, { email, password }) {
  const user = await findUserByEmail(db, email);
  if (!(await passwordMatches(user?.passwordHash, password))) throw wrongCredentials();

  return inTransaction(db, async (trx) => {
    // A password reset during the slow check above must not leave a sign-in behind.
    const current = await lockUser(trx, user.id);
    if (current?.passwordHash !== user.passwordHash) throw wrongCredentials();
    return startSession(trx, current, now());
  });
}

/** The user whom a token belongs to, with that session's `tokenHash`. */
export async function userOfToken({ db, now }, token) {
  const instant = now();
  const user = token && (await findSessionUser(db, digest(token), oldestLiveDay(instant)));
  if (!user) throw notSignedIn();

  const today = utcDate(instant);
  if (user.lastUsedOn < today) await markSessionUsed(db, user.tokenHash, today);
  return user;
}

export const signOut = ({ db }, user) => deleteSession(db, user.tokenHash);

export const eraseIdleSessions = ({ db, now }) =>
  deleteSessionsUnusedSince(db, oldestLiveDay(now()));
