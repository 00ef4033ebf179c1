import { randomUUID } from 'node:crypto';
import { inTransaction } from '../database/connection.js';
import { lockRestaurants } from '../database/locks.js';
import { deleteOwnerFees } from '../database/ownerFees.js';
import {
  deleteUser,
  findUserByEmail,
  insertUser,
  restaurantIdsTouchedBy,
  updateUser,
} from '../database/users.js';
import { conflict } from '../errors.js';
import { recomputeRestaurant } from './recompute.js';
import { hashPassword } from './secrets.js';
import { startSession } from './sessions.js';
import { actAs } from './transactions.js';

export async function signUp({ db, now }, { email, password, displayName }) {
  const user = {
    id: randomUUID(),
    email,
    displayName,
    passwordHash: await hashPassword(password),
    role: 'diner',
    createdAt: now().toISOString(),
  };
  return inTransaction(db, async (trx) => {
    if (!(await insertUser(trx, user))) {
      throw conflict('email_taken', 'That email already has an account.', {
        fields: { email: 'email_taken' },
      });
    }
    return startSession(trx, user, now());
  });
}

export const deleteAccount = ({ db, now }, user) =>
  actAs(db, user, async (trx) => {
    const touched = await lockRestaurants(trx, await restaurantIdsTouchedBy(trx, user.id));
    await deleteUser(trx, user.id);
    for (const { id, claimedBy } of touched) {
      if (claimedBy === user.id) await deleteOwnerFees(trx, id);
      await recomputeRestaurant(trx, id, now());
    }
  });

/** The account that an operator names on the command line. */
export async function accountOf(db, typedEmail) {
  const user = await findUserByEmail(db, typedEmail.trim().toLowerCase());
  if (!user) throw new Error(`No account has the email ${typedEmail}.`);
  return user;
}

export async function grantModerator({ db }, email) {
  const user = await accountOf(db, email);
  await updateUser(db, user.id, { role: 'moderator' });
}
