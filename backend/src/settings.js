import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

/** Where this machine reaches a server that listens on every address. */
export const LOOPBACK_FOR = { '0.0.0.0': '127.0.0.1', '::': '::1' };

export function addressOf(host, port) {
  const name = LOOPBACK_FOR[host] ?? host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

const PORT_MESSAGE = 'use a whole number from 0 to 65535';
const port = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(0, PORT_MESSAGE)
  .max(65535, PORT_MESSAGE);
const text = z.string().optional();

const environment = z.object({
  NODE_ENV: text,
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'use an http or https address', abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'use an address with no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'use a postgres:// address')
    .optional(),
  TEST_CARDS_PORT: port.optional(),
  RATE_LIMIT_SCALE: z.coerce.number('use a number').positive('use a number above 0').default(1),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every(isProxyAddress),
      'list the addresses or ranges of your proxy, such as 127.0.0.1 or 10.0.0.0/8',
    )
    .optional(),
  SIGNING_KEY: z.string().min(32, 'use at least 32 random characters').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGN_UPS: z.enum(['open', 'invite'], 'use open or invite').optional(),
  STRIPE_SECRET_KEY: text,
  STRIPE_WEBHOOK_SECRET: text,
  OPERATOR_NAME: text,
  OPERATOR_EMAIL: text,
  OPERATOR_PHONE: text,
  OPERATOR_ADDRESS: text,
});

function isProxyAddress(entry) {
  return z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(entry).success;
}

export class SettingsError extends Error {
  constructor(problems) {
    super(['These settings need fixing:', ...problems].join('\n  '));
  }
}

function productionProblems(env) {
  const contact = 'the privacy policy has to name who runs this service';
  const needs = {
    PUBLIC_URL: [
      env.PUBLIC_URL?.startsWith('https://'),
      'set the https:// address that families open',
    ],
    TRUST_PROXY: [
      env.TRUST_PROXY,
      'set the address of the proxy that serves HTTPS, so that rate limits see each client',
    ],
    STRIPE_SECRET_KEY: [
      !env.STRIPE_SECRET_KEY || /^[sr]k_live_/.test(env.STRIPE_SECRET_KEY),
      'set a live key or none, since test cards cannot give consent',
    ],
    STRIPE_WEBHOOK_SECRET: [
      !env.STRIPE_SECRET_KEY || env.STRIPE_WEBHOOK_SECRET,
      "set the webhook's signing secret",
    ],
    OPERATOR_NAME: [env.OPERATOR_NAME, contact],
    OPERATOR_EMAIL: [env.OPERATOR_EMAIL, contact],
    OPERATOR_PHONE: [env.OPERATOR_PHONE, contact],
    OPERATOR_ADDRESS: [env.OPERATOR_ADDRESS, contact],
  };
  return Object.entries(needs)
    .filter(([, [met]]) => !met)
    .map(([name, [, advice]]) => `${name}: ${advice}`);
}

/** Checks the settings in `variables`, and throws one error that lists every problem. */
export function readSettings(variables) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const { data: env, error } = environment.safeParse(given);
  if (error)
    throw new SettingsError(error.issues.map(({ path, message }) => `${path[0]}: ${message}`));
  const production = env.NODE_ENV === 'production';
  const problems = production ? productionProblems(env) : [];
  if (problems.length > 0) throw new SettingsError(problems);
  return {
    production,
    host: env.HOST,
    port: env.PORT,
    // With no PUBLIC_URL this is filled in once the port is known, as `localUrl` always is.
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    testCardsPort: env.TEST_CARDS_PORT ?? (env.PORT === 0 ? 0 : env.PORT + 1),
    rateLimitScale: env.RATE_LIMIT_SCALE,
    trustProxy: env.TRUST_PROXY ?? false,
    signingKey: env.SIGNING_KEY,
    logLevel: env.LOG_LEVEL,
    signUps: env.SIGN_UPS ?? (production ? 'invite' : 'open'),
    stripe: { secretKey: env.STRIPE_SECRET_KEY, webhookSecret: env.STRIPE_WEBHOOK_SECRET },
    operator: {
      name: env.OPERATOR_NAME,
      email: env.OPERATOR_EMAIL,
      phone: env.OPERATOR_PHONE,
      address: env.OPERATOR_ADDRESS,
    },
  };
}

/** The settings of this process: its environment, over a `.env` file in the current folder. */
export function loadSettings() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return readSettings(process.env);
}
