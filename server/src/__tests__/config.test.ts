import { expect, it } from 'vitest';

import { parseConfig } from '../config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/cuebird',
  SIGNING_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
};

it.each(Object.keys(VALID_ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: undefined })).toThrow(
    `${name}: is not set`,
  );
});

it.each([
  ['PORT', 'eighty'],
  ['SIGNING_SECRET', 'short'],
  ['LEADERBOARD_TIME_ZONE', 'Mars/Olympus'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});

it('names the S3 settings that are missing beside S3_BUCKET', () => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, S3_BUCKET: 'media' })).toThrow(
    'S3_ACCESS_KEY_ID: is required to use S3',
  );
});
