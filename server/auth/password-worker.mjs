// Plain JavaScript, because a worker thread loads it without a TypeScript loader.
import bcrypt from 'bcryptjs';

/** @param {{ password: string, cost: number }} request */
export function hash({ password, cost }) {
  return bcrypt.hashSync(password, cost);
}

/** @param {{ password: string, passwordHash: string | null, cost: number }} attempt */
export function verify({ password, passwordHash, cost }) {
  if (passwordHash) return bcrypt.compareSync(password, passwordHash);
  // Takes as long as a real check, so that timing does not tell which addresses have accounts.
  hash({ password, cost });
  return false;
}
