import {createHash, randomInt} from 'node:crypto';

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({length}, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
}
