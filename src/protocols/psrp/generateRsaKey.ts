import { millerRabin } from 'micro-rsa-dsa-dh/primality.js';
import { gcd, invert, randomBits } from 'micro-rsa-dsa-dh/utils.js';

import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

export interface RsaPrivateKey {
  n: bigint;
  e: bigint;
  d: bigint;
}

export const RSA_MODULUS_BITS = 2048;

const PUBLIC_EXPONENT = 65_537n;
const PRIME_BITS = RSA_MODULUS_BITS / 2;
/** Two high bits give the product of two primes its full length, and the low bit makes a candidate odd. */
const CANDIDATE_MASK = (3n << BigInt(PRIME_BITS - 2)) | 1n;
/** FIPS 186-5, table B.1, for 1,024-bit primes. */
const MILLER_RABIN_ROUND_COUNT = 5;
const TRIAL_DIVISION_LIMIT = 2000n;

/** The library's `keygen` would block Hermes for many seconds. This yields after each modular exponentiation. */
export async function generateRsaKey(): Promise<RsaPrivateKey> {
  const p = await generatePrime();
  const q = await generatePrime();
  const carmichaelTotient = ((p - 1n) * (q - 1n)) / gcd(p - 1n, q - 1n);
  return { n: p * q, e: PUBLIC_EXPONENT, d: invert(PUBLIC_EXPONENT, carmichaelTotient) };
}

async function generatePrime(): Promise<bigint> {
  for (;;) {
    const candidate = randomBits(PRIME_BITS) | CANDIDATE_MASK;
    if (candidate % PUBLIC_EXPONENT === 1n || hasSmallFactor(candidate)) continue;
    if (await isProbablePrime(candidate)) return candidate;
  }
}

function hasSmallFactor(candidate: bigint): boolean {
  for (let divisor = 3n; divisor < TRIAL_DIVISION_LIMIT; divisor += 2n) {
    if (candidate % divisor === 0n) return true;
  }
  return false;
}

async function isProbablePrime(candidate: bigint): Promise<boolean> {
  for (let round = 0; round < MILLER_RABIN_ROUND_COUNT; round += 1) {
    await yieldToEventLoop();
    if (!millerRabin(candidate, 1)) return false;
  }
  return true;
}
