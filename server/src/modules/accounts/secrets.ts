import {hash, verify} from '@node-rs/argon2';
import {hash as checksum, randomBytes, randomInt} from 'node:crypto';

// OWASP's Argon2id settings. Argon2id is the library's default algorithm.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Keyboards differ in whether they compose accents.
const normalise = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalise(password), COST);

/** With no stored hash it does the same work, so that timing does not tell which accounts exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalise(password));
  await hashPassword(password);
  return false;
}

const UNAMBIGUOUS = 'abcdefghjkmnpqrstuvwxyz23456789';

/** 79 bits, in groups that can be read out and typed on a phone. */
export function generatePassword(): string {
  const group = () => Array.from({length: 4}, () => UNAMBIGUOUS[randomInt(UNAMBIGUOUS.length)]).join('');
  return Array.from({length: 4}, group).join('-');
}

export const generateToken = (): string => randomBytes(32).toString('base64url');

export const digest = (text: string): string => checksum('sha256', text, 'base64url');
