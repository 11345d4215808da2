// Plain JavaScript, because a worker thread loads it without a TypeScript loader.
import bcrypt from 'bcryptjs';

const COST = 11;

/** @param {string} password */
export function hash(password) {
  return bcrypt.hashSync(password, COST);
}

/** @param {{ password: string, passwordHash: string | null }} attempt */
export function verify({ password, passwordHash }) {
  if (passwordHash) return bcrypt.compareSync(password, passwordHash);
  // Takes as long as a real check, so that timing does not tell which addresses have accounts.
  hash(password);
  return false;
}
