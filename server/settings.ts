import { resolve } from 'node:path';
import { z } from 'zod';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}` });
const PORT_RULE = 'must be a whole number from 0 to 65535';
const PROXY_RULE =
  'must be the number of proxies in front, such as 1, or their addresses, such as 10.0.0.0/8';
const COST_RULE = 'must be a whole number from 4 to 16';
const SCALE_RULE = 'must be a number above 0';

const proxyCount = z
  .string()
  .regex(/^\d{1,2}$/, PROXY_RULE)
  .transform(Number);
const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyAddresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  // A subnet of /0 would let any visitor name her own address.
  .refine(
    (list) => list.every((one) => proxyAddress.safeParse(one).success && !one.endsWith('/0')),
    PROXY_RULE,
  );

/** All or none, so that the S3 client never goes looking for an address or keys of its own. */
const S3_REQUIRED = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@localhost/coaching')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://coaching.example.com')
    .refine((value) => URL.parse(value)?.pathname === '/', 'must have no path')
    .transform((value) => new URL(value).origin)
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.com').optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be a bucket's name")
    .optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  TRUST_PROXY: z.union([proxyCount, proxyAddresses], PROXY_RULE).default(0),
  RATE_LIMIT_SCALE: z.coerce.number(SCALE_RULE).positive(SCALE_RULE).default(1),
  PASSWORD_COST: z.coerce.number(COST_RULE).int(COST_RULE).min(4, COST_RULE).max(16, COST_RULE).default(11),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
});

export type Settings = z.output<typeof environmentSchema>;

/** A fault that the operator can mend. The command line prints its message without a stack. */
export class OperatorError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const reasons = new Map(
      result.error.issues.reverse().map(({ path, message }) => [String(path[0]), message]),
    );
    throw new OperatorError([...reasons].map(([name, reason]) => `${name} ${reason}.`).join('\n'));
  }
  const missing = S3_REQUIRED.filter((name) => !result.data[name]);
  if (missing.length > 0 && missing.length < S3_REQUIRED.length)
    throw new OperatorError(
      missing.map((name) => `${name} must be set too, to keep media in S3.`).join('\n'),
    );
  return { ...result.data, DATA_DIR: resolve(result.data.DATA_DIR) };
}

/** Where people reach the server. Links are built from this, and never from a request's Host header. */
export function publicUrlOf({ PUBLIC_URL, HOST, PORT }: Settings): string {
  if (PUBLIC_URL) return PUBLIC_URL;
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}
