import { createHash, pbkdf2Sync, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const TOKEN_BYTES = 32;
/** Low, because devices verify the PIN in JavaScript with no JIT. Their attempt limit is the protection. */
const PIN_ITERATION_COUNT = 2000;
const PIN_SALT_BYTES = 16;
const PIN_HASH_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Argon2id. Normalizing lets a password typed on one keyboard match the same one typed on another. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Does the same work when `passwordHash` is undefined, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize());
}

/** Returns `pbkdf2-sha256$<iterations>$<saltHex>$<hashHex>`. */
export function hashPin(
  pin: string,
  salt = randomBytes(PIN_SALT_BYTES),
  iterationCount = PIN_ITERATION_COUNT,
): string {
  const derivedKey = pbkdf2Sync(
    pin,
    salt,
    iterationCount,
    PIN_HASH_BYTES,
    'sha256',
  );
  return [
    'pbkdf2-sha256',
    iterationCount,
    salt.toString('hex'),
    derivedKey.toString('hex'),
  ].join('$');
}

export function verifyPin(pinHash: string, pin: string): boolean {
  const [, iterationCount, saltHex = ''] = pinHash.split('$');
  return (
    hashPin(pin, Buffer.from(saltHex, 'hex'), Number(iterationCount)) ===
    pinHash
  );
}
