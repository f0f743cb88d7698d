import { createHmac, randomInt } from 'node:crypto';
import { InvalidInput } from '@/core/errors';
import { DAY_MS, MINUTE_MS, toIso } from '@/core/time';
import type { Database } from '../db/schema';
import { logFault, Refusal } from '../http/errors';
import type { SendCode } from './mailer';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 20;

interface Options {
  db: Database;
  secret: string;
  allowedDomains: string[];
  sendCode: SendCode;
  now: () => number;
}

export class SignInCodes {
  constructor(private readonly options: Options) {}

  async send(email: string): Promise<void> {
    const { db, sendCode } = this.options;
    const now = this.options.now();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = { code_hash: this.hash(`${email} ${code}`), sent_at: toIso(now), tries: 0 };
    await this.forgetOld(now);
    const stored = await db
      .insertInto('sign_in_codes')
      .values({ ...fresh, email_hash: this.hash(email), failures: 0, counted_from: toIso(now) })
      .onConflict((conflict) =>
        conflict
          .column('email_hash')
          .doUpdateSet(fresh)
          .where((eb) =>
            eb('sign_in_codes.code_hash', 'is', null).or('sign_in_codes.sent_at', '<=', toIso(now - MINUTE_MS)),
          ),
      )
      .returning('tries')
      .executeTakeFirst();
    if (!stored) throw new Refusal(429, 'code_just_sent', 'A code was just sent. Wait a minute to ask for another.');
    if (!this.isAllowed(email)) return;
    try {
      await sendCode(email, code);
    } catch (error) {
      logFault('Sending a sign-in code', error);
      await db.updateTable('sign_in_codes').set({ code_hash: null }).where('code_hash', '=', fresh.code_hash).execute();
      throw new Refusal(503, 'mail_failed', 'The code could not be emailed. Try again shortly.');
    }
  }

  /** Uses the code up, or throws. Each step is one statement, so parallel guesses cannot share a try. */
  async redeem(email: string, code: string): Promise<void> {
    const now = this.options.now();
    await this.forgetOld(now);
    const row = this.options.db.updateTable('sign_in_codes').where('email_hash', '=', this.hash(email));
    const attempt = await row
      .set((eb) => ({ tries: eb('tries', '+', 1), failures: eb('failures', '+', 1) }))
      .where('code_hash', 'is not', null)
      .where('sent_at', '>', toIso(now - CODE_LIFE_MS))
      .where('tries', '<', TRIES_PER_CODE)
      .returning('failures')
      .executeTakeFirst();
    if (!attempt) throw new InvalidInput({ code: 'This code no longer works. Ask for a new one.' });
    if (attempt.failures > FAILURES_PER_DAY) {
      throw new Refusal(429, 'too_many_failures', 'Too many wrong codes for this address. Try again tomorrow.');
    }
    const used = await row
      .set({ code_hash: null, failures: 0 })
      .where('code_hash', '=', this.hash(`${email} ${code}`))
      .returning('tries')
      .executeTakeFirst();
    if (!used || !this.isAllowed(email))
      throw new InvalidInput({ code: 'That code is not right. Check it and retry.' });
  }

  async forget(email: string): Promise<void> {
    await this.options.db.deleteFrom('sign_in_codes').where('email_hash', '=', this.hash(email)).execute();
  }

  private async forgetOld(now: number): Promise<void> {
    const { db } = this.options;
    const yesterday = toIso(now - DAY_MS);
    await db.deleteFrom('sign_in_codes').where('sent_at', '<', yesterday).execute();
    await db
      .updateTable('sign_in_codes')
      .set({ failures: 0, counted_from: toIso(now) })
      .where('counted_from', '<', yesterday)
      .execute();
  }

  private isAllowed(email: string): boolean {
    const { allowedDomains } = this.options;
    return !allowedDomains.length || allowedDomains.some((domain) => email.endsWith(`@${domain.replace(/^@/, '')}`));
  }

  private hash(value: string): string {
    return createHmac('sha256', this.options.secret).update(value).digest('base64url');
  }
}
