import { availableParallelism } from 'node:os';

import { isPhoneCountry } from '@cuebird/domain/accounts/recipient';
import dotenv from 'dotenv';
import { pickBy } from 'es-toolkit';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import { OperatorError } from './operatorError';

const positiveIntegerSchema = z.coerce.number().int().min(1);

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    SIGNING_SECRET: z.string().min(32),
    TRUSTED_PROXIES: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    DEFAULT_PHONE_COUNTRY: z
      .string()
      .refine(isPhoneCountry, 'must be a country code such as CN')
      .optional(),
    MEDIA_DIRECTORY: z.string().default('.data/media'),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    SCORER_THREAD_COUNT: positiveIntegerSchema.default(Math.min(availableParallelism(), 4)),
    WORKER_CONCURRENCY: positiveIntegerSchema.default(4),
    LEADERBOARD_TIME_ZONE: z
      .string()
      .refine(IANAZone.isValidZone, 'must be an IANA time zone')
      .default('UTC'),
    UPLOAD_QUOTA_MB: positiveIntegerSchema.default(2000),
  })
  .superRefine((config, refinement) => {
    const s3Variables = [
      'S3_BUCKET',
      'S3_ENDPOINT',
      'S3_ACCESS_KEY_ID',
      'S3_SECRET_ACCESS_KEY',
    ] as const;
    if (s3Variables.every((name) => config[name] === undefined)) return;
    for (const name of s3Variables.filter((variable) => config[variable] === undefined)) {
      refinement.addIssue({ code: 'custom', path: [name], message: 'is required to use S3' });
    }
  });

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Returns the non-empty variables of the process and of `.env`; the process takes precedence. */
export function readEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return pickBy(process.env, (value) => value !== '');
}

export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new OperatorError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
