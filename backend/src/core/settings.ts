import { z } from 'zod';
import { SetupError } from './errors.ts';

const SECRET_ADVICE = 'must be 32 random bytes in base64 (openssl rand -base64 32)';
const Secret = z
  .base64(SECRET_ADVICE)
  .transform((value) => Buffer.from(value, 'base64'))
  .refine((bytes) => bytes.length === 32, SECRET_ADVICE);

const Address = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));

export const Settings = z.object({
  DATABASE_URL: z.string(
    "must be PostgreSQL's address, like postgres://user:password@host/townbell",
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: Address.optional(),
  TRUSTED_PROXIES: z.string().default('loopback'),
  TOKEN_SECRET: Secret,
  DATA_KEY: Secret,
  MEDIA_DIR: z.string().default('.data/media'),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a whole number above 0')
    .int()
    .min(1)
    .default(300),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
  PLAY_STORE_URL: Address.optional(),
  APP_STORE_URL: Address.optional(),
  PAYSTACK_SECRET_KEY: z.string().optional(),
  PAYSTACK_API_URL: Address.default('https://api.paystack.co'),
  FLUTTERWAVE_SECRET_KEY: z.string().optional(),
  FLUTTERWAVE_WEBHOOK_HASH: z.string().optional(),
  FLUTTERWAVE_API_URL: Address.default('https://api.flutterwave.com'),
});
export type Settings = z.infer<typeof Settings>;

/** Reads `Settings`, or the part of them that a command needs. An empty value counts as unset. */
export function readSettings<Read>(schema: z.ZodType<Read>, env: NodeJS.ProcessEnv): Read {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}
