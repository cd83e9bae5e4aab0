import 'dotenv/config';
import { z } from 'zod';

import { OperatorError } from './errors.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const wholeNumber = (min, max) => z.coerce
  .number(`must be a whole number from ${min} to ${max}`).int().min(min)
  .max(max);

export const portSetting = wholeNumber(0, 65_535);

export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be set to PostgreSQL's address, like postgres://user:password@localhost:5432/bagwright",
  }),
});

export const httpSettings = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSetting.default(8080),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(6000),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

/** Reads a group of settings from the environment and `.env`. An empty value counts as unset. */
export function readSettings(schema, env = process.env) {
  const given = Object.entries(env).filter(([, value]) => value.trim() !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'));
  }
  return data;
}
