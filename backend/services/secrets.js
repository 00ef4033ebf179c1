import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// No 0, 1, I, L or O, since the code is read out or copied by hand.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const digest = (text) => createHash('sha256').update(text).digest('base64url');

export const newToken = () => randomBytes(32).toString('base64url');

export function newResetCode() {
  const letter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const group = () => Array.from({ length: 4 }, letter).join('');
  return [group(), group(), group()].join('-');
}

export const digestResetCode = (typed) => digest(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));

// Keyboards differ in how they encode an accented letter.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

/** Takes as long without a hash as with one, so that the time does not tell which emails exist. */
export async function passwordMatches(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
