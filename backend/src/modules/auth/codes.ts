import { randomInt } from 'node:crypto';
import { ApiError } from '../../common/errors';
import { sha256 } from '../../common/hash';
import type { Mail } from '../../common/mail';
import { DAY_MS, instantAfter, MINUTE_MS } from '../../common/time';
import type { Services, Transaction } from '../../services';
import { refundQuota, spendQuota, type Quota } from '../quotas';

const CODE_LIFE_MIN = 10;
const TRIES_PER_CODE = 5;

/** Who is signing in, and from which network address. */
interface SignInAttempt {
  email: string;
  client: string;
}

type Quotas = Record<keyof SignInAttempt, Quota>;

// A sign-in that succeeds is refunded, so many people can share one network address.
const TOO_MANY_CODES = { windowMs: 10 * MINUTE_MS, message: 'Too many codes were asked for.' };
const CODE_QUOTAS: Quotas = {
  client: { name: 'codes-by-client', max: 60, ...TOO_MANY_CODES },
  email: { name: 'codes-by-address', max: 5, ...TOO_MANY_CODES },
};
const TOO_MANY_TRIES = { message: 'Too many wrong codes were tried.' };
const TRY_QUOTAS: Quotas = {
  client: { name: 'tries-by-client', max: 200, windowMs: 10 * MINUTE_MS, ...TOO_MANY_TRIES },
  email: { name: 'tries-by-address', max: 20, windowMs: DAY_MS, ...TOO_MANY_TRIES },
};

const WRONG = 'This code is not right. Check it and try again.';
const SPENT = 'This code no longer works. Ask for a new one.';

export async function sendCode(services: Services, applicant: SignInAttempt): Promise<void> {
  const { email } = applicant;
  const now = services.clock();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await services.transaction((tx) => spend(tx, CODE_QUOTAS, applicant, now));
  try {
    await services.mailer.send(codeMail(email, code));
  } catch (cause) {
    await services.transaction((tx) => refund(tx, CODE_QUOTAS, applicant));
    throw new ApiError('mail_unavailable', 'We could not send the code. Try again.', { cause });
  }
  await services.stores.codes.save({
    emailHash: sha256(email),
    codeHash: hashCode(email, code),
    wrongTries: 0,
    expiresAt: instantAfter(now, CODE_LIFE_MIN * MINUTE_MS),
  });
}

/** Uses the code up, or throws `wrong_code`. */
export async function redeemCode(
  services: Services,
  applicant: SignInAttempt,
  code: string
): Promise<void> {
  const now = services.clock();
  // The fault is thrown after the commit, so that a wrong try stays counted.
  const fault = await services.transaction(async (tx) => {
    const sent = await tx.codes.lock(sha256(applicant.email));
    if (!sent || sent.expiresAt <= now.toISOString() || sent.wrongTries >= TRIES_PER_CODE) {
      return SPENT;
    }
    await spend(tx, TRY_QUOTAS, applicant, now);
    if (sent.codeHash !== hashCode(applicant.email, code)) {
      await tx.codes.save({ ...sent, wrongTries: sent.wrongTries + 1 });
      return WRONG;
    }
    await tx.codes.remove(sent.emailHash);
    await refund(tx, TRY_QUOTAS, applicant);
    await refund(tx, CODE_QUOTAS, applicant);
    return null;
  });
  if (fault) throw new ApiError('wrong_code', fault, { fields: { code: fault } });
}

async function spend(
  tx: Transaction,
  quotas: Quotas,
  who: SignInAttempt,
  now: Date
): Promise<void> {
  await spendQuota(tx, quotas.client, who.client, now);
  await spendQuota(tx, quotas.email, who.email, now);
}

async function refund(tx: Transaction, quotas: Quotas, who: SignInAttempt): Promise<void> {
  await refundQuota(tx, quotas.client, who.client);
  await refundQuota(tx, quotas.email, who.email);
}

function hashCode(email: string, code: string): string {
  return sha256(`${email} ${code}`);
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Dayfarer sign-in code`,
    text: [
      `Your Dayfarer sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFE_MIN} minutes.`,
      'If you did not ask for it, you can ignore this mail.',
    ].join('\n\n'),
  };
}
