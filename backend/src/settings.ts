import { ANSWER_SOURCES } from '@astro/contract';
import envPaths from 'env-paths';
import { z } from 'zod';
import { StartError } from './errors';
import { PATHS } from './paths';

const wholeNumber = (least: number, most: number) => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
};

const address = (...protocols: string[]) =>
  z.string().refine((text) => URL.canParse(text) && protocols.includes(new URL(text).protocol.slice(0, -1)), {
    error: `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
  });

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of ${values.join(', ')}`));

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const settingsSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(envPaths('astrology-guidance', { suffix: '' }).data),
    DATABASE_URL: address('postgres', 'postgresql').optional(),
    SMTP_URL: address('smtp', 'smtps').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]*\S@\S[^\r\n]*$/, 'must be an address, such as "Guidance <hello@example.org>"')
      .optional(),
    AI_BASE_URL: address('http', 'https').optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_PROVIDER: oneOf(ANSWER_SOURCES).optional(),
    AI_TIMEOUT_MS: wholeNumber(1, 600_000).default(30_000),
    AI_DAILY_CALLS: wholeNumber(0, 1e9).default(5000),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(600),
    WEB_DIR: z.string().default(PATHS.web),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((proxy) => proxy.trim()))
      .refine(
        (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
        'must list the addresses or ranges of your proxies, such as "loopback, 10.0.0.0/8"',
      )
      .optional(),
    LOG_LEVEL: oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  })
  .transform((settings) => ({
    ...settings,
    AI_PROVIDER: settings.AI_PROVIDER ?? (settings.AI_BASE_URL ? 'model' : 'builtin'),
  }))
  .superRefine((settings, { addIssue }) => {
    const need = (name: keyof typeof settings, reason: string): void => {
      if (!settings[name]) addIssue({ code: 'custom', path: [name], message: `is required ${reason}` });
    };
    if (settings.NODE_ENV === 'production') {
      need('SMTP_URL', 'with NODE_ENV=production');
      need('MAIL_FROM', 'with NODE_ENV=production');
    } else if (settings.SMTP_URL) {
      need('MAIL_FROM', 'with SMTP_URL');
    }
    if (settings.AI_PROVIDER === 'model') {
      need('AI_BASE_URL', 'for answers from a model');
      need('AI_MODEL', 'for answers from a model');
    }
  });

export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. A message never quotes a value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `The setting ${String(path[0])} ${message}.`);
  throw new StartError([...new Set(lines)].join('\n'));
}
