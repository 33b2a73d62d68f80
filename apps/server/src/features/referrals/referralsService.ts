import { randomInt } from 'node:crypto';
import type { Referral } from '@creator/contracts/referralsApi';
import type { Database } from '../../database/Database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { findCodeOwnerId, findReferral, insertReferral, recordReferral } from './referralsRepository.ts';

/** No vowels, so a code spells no word, and none of the look-alikes 0, 1 and L. */
const CODE_ALPHABET = 'BCDFGHJKMNPQRSTVWXZ23456789';
const CODE_LENGTH = 7;

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Creates the user's code on first use. */
export async function getReferral(database: Database, userId: string): Promise<Referral> {
  const referral = await findReferral(database, userId);
  if (referral) return referral;
  await insertReferral(database, userId, generateCode());
  return getReferral(database, userId);
}

export async function enterReferralCode(database: Database, userId: string, codeText: string): Promise<Referral> {
  const referral = await getReferral(database, userId);
  const referrerId = await findCodeOwnerId(database, normalizeCode(codeText));
  if (!referrerId)
    throw new ApiError('notFound', 'code belongs to no user', {
      userMessage: 'We don’t know that code. Check it and try again.',
    });
  if (referrerId === userId)
    throw new ApiError('invalidRequest', "code is the user's own", {
      userMessage: 'That’s your own code. Enter a friend’s.',
    });
  if (!(await database.transaction().execute((transaction) => recordReferral(transaction, userId, referrerId)))) {
    throw new ApiError('conflict', 'The user has already entered a code', {
      userMessage: 'You’ve already entered a code.',
    });
  }
  return { ...referral, hasEnteredCode: true };
}
