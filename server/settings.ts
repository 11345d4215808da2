import { resolve } from 'node:path';
import { z } from 'zod';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}` });
const PORT_RULE = 'must be a whole number from 0 to 65535';
const PROXY_RULE = 'must be the number of proxies in front of the server, such as 1';
const SCALE_RULE = 'must be a number above 0';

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
  TRUST_PROXY: z.coerce.number(PROXY_RULE).int(PROXY_RULE).min(0, PROXY_RULE).default(0),
  RATE_LIMIT_SCALE: z.coerce.number(SCALE_RULE).positive(SCALE_RULE).default(1),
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
  return { ...result.data, DATA_DIR: resolve(result.data.DATA_DIR) };
}

/** Where people reach the server. Links are built from this, and never from a request's Host header. */
export function publicUrlOf({ PUBLIC_URL, HOST, PORT }: Settings): string {
  if (PUBLIC_URL) return PUBLIC_URL;
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}
