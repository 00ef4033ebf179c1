import { inTransaction } from '../database/connection.js';
import { lockUser } from '../database/locks.js';
import { deleteSessionsOf } from '../database/sessions.js';
import { findUserByEmail, updateUser } from '../database/users.js';
import { invalidInput } from '../errors.js';
import { accountOf } from './accounts.js';
import { digestResetCode, hashPassword, newResetCode, passwordMatches } from './secrets.js';
import { actAs } from './transactions.js';

export const RESET_CODE_HOURS = 24;

/** A new one-time code, which replaces any earlier one. */
export async function issueResetCode({ db, now }, email) {
  const user = await accountOf(db, email);
  const code = newResetCode();
  const expiresAt = new Date(now().getTime() + RESET_CODE_HOURS * 3_600_000);
  await updateUser(db, user.id, {
    resetCodeHash: digestResetCode(code),
    resetCodeExpiresAt: expiresAt.toISOString(),
  });
  return code;
}

export async function resetPassword({ db, now }, { email, code, password }) {
  const passwordHash = await hashPassword(password);
  const acceptsCode = (user) =>
    user?.resetCodeHash === digestResetCode(code) && user.resetCodeExpiresAt > now().toISOString();

  await inTransaction(db, async (trx) => {
    const user = await findUserByEmail(trx, email);
    // Checked again under the lock, so that two requests cannot both spend the code.
    if (!acceptsCode(user) || !acceptsCode(await lockUser(trx, user.id))) {
      throw invalidInput({ code: 'invalid_code' });
    }
    await storePassword(trx, user.id, passwordHash);
    await deleteSessionsOf(trx, user.id);
  });
}

export async function changePassword({ db }, user, { currentPassword, password }) {
  const wrongPassword = () => invalidInput({ currentPassword: 'wrong_password' });
  if (!(await passwordMatches(user.passwordHash, currentPassword))) throw wrongPassword();
  const passwordHash = await hashPassword(password);

  await actAs(db, user, async (trx, current) => {
    if (current.passwordHash !== user.passwordHash) throw wrongPassword();
    await storePassword(trx, user.id, passwordHash);
    await deleteSessionsOf(trx, user.id, { except: user.tokenHash });
  });
}

const storePassword = (trx, userId, passwordHash) =>
  updateUser(trx, userId, { passwordHash, resetCodeHash: null, resetCodeExpiresAt: null });
