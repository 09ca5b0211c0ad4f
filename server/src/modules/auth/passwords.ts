import {hash, verify} from '@node-rs/argon2';

/** Argon2id, the library's default algorithm, with OWASP's minimum cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, {memoryCost: 19_456, timeCost: 2, parallelism: 1});
}

/** Takes as long without `passwordHash`, so timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
