import { Accounts } from './account/accounts';
import type { SendCode } from './account/mailer';
import { SignInCodes } from './account/sign-in-codes';
import type { Database } from './db/schema';
import type { Settings } from './settings';
import { Hints } from './sync/hints';
import { RecordReader } from './sync/record-reader';
import { RecordWriter } from './sync/record-writer';
import type { QuoteSource, WeatherSource } from './tools/sources';
import type { Assistant } from './voice/skill';
import type { Transcriber } from './voice/speech/transcriber';

/** What lies outside the server's own logic. The stand-in supplies its own. */
export interface Surroundings {
  settings: Settings;
  db: Database;
  secret: string;
  sendCode: SendCode;
  transcriber: Transcriber;
  assistant: Assistant;
  weather: WeatherSource;
  quotes: QuoteSource;
  now: () => number;
}

export interface Services extends Surroundings {
  accounts: Accounts;
  codes: SignInCodes;
  hints: Hints;
  records: RecordReader;
  writer: RecordWriter;
}

export function createServices(surroundings: Surroundings): Services {
  const { db, settings } = surroundings;
  const hints = new Hints();
  return {
    ...surroundings,
    accounts: new Accounts(db, settings.EDITORS),
    codes: new SignInCodes({ ...surroundings, allowedDomains: settings.ALLOWED_EMAIL_DOMAINS }),
    hints,
    records: new RecordReader(db),
    writer: new RecordWriter(db, hints),
  };
}
