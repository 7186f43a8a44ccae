import {
  parseConfig,
  readEnvironment,
  type Config,
  type Environment,
} from '@cuebird/server/config';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://cuebird:cuebird@localhost:5432/cuebird',
  SIGNING_SECRET: 'development-only-signing-secret-0000',
  MAIL_FROM: 'Cuebird <hello@cuebird.example>',
  DEFAULT_PHONE_COUNTRY: 'CN',
  LOG_LEVEL: 'warn',
};

export function getDevDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL ?? DEV_DEFAULTS.DATABASE_URL;
}

/** Reads the environment as production does, with development values for what it lacks. */
export function createDevConfig(overrides: Environment): Config {
  return parseConfig({ ...DEV_DEFAULTS, ...readEnvironment(), ...overrides });
}
