import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export type SendCode = (email: string, code: string) => Promise<void>;

// Under the app's 10 s, so that a dead mail server is reported as such.
const SMTP_TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): SendCode {
  if (!SMTP_URL) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code) => {
    await transport.sendMail({
      from: MAIL_FROM,
      to: email,
      subject: `${code} is your Smart Office code`,
      text: `Enter ${code} to sign in to Smart Office. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this email.`,
    });
  };
}
