import { z } from 'zod';

const lowerCaseList = z
  .string()
  .default('')
  .transform((list) =>
    list
      .toLowerCase()
      .split(/[\s,;]+/)
      .filter(Boolean),
  );

const httpUrl = z.url({ protocol: /^https?$/ });

/** `true`, a number of hops, or the proxies' addresses. */
const trustProxy = z
  .string()
  .default('false')
  .transform((value) => {
    if (/^(true|false)$/i.test(value)) return value.toLowerCase() === 'true';
    return /^\d+$/.test(value) ? (_address: string, hop: number): boolean => hop < Number(value) : value;
  });

const settingsSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: trustProxy,
    DATA_DIR: z.string().default('./data'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    ALLOWED_EMAIL_DOMAINS: lowerCaseList,
    EDITORS: lowerCaseList,
    WEATHER_URL: httpUrl.optional(),
    QUOTES_URL: httpUrl.optional(),
    QUOTES_TOKEN: z.string().optional(),
    SPEECH_MODEL: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  })
  .superRefine((settings, context) => {
    const reason = settings.NODE_ENV === 'production' ? 'in production' : settings.SMTP_URL && 'with SMTP_URL';
    for (const name of ['SMTP_URL', 'MAIL_FROM'] as const) {
      if (reason && !settings[name]) context.addIssue({ code: 'custom', path: [name], message: `needed ${reason}` });
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Check these settings. ${problems.join('; ')}`);
}
