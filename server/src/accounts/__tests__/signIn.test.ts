import { randomUUID } from 'node:crypto';

import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getProfileEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
  updateProfileEndpoint,
  verifyCodeEndpoint,
} from '@cuebird/domain/accounts/endpoints';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { consumeRateLimit } from '../../rate-limits/rateLimits';
import { sessions, verificationCodes } from '../tables';
import { CLIENT_ADDRESS_LIMIT } from '../verificationCodes';

const server = await setUpTestServer({ environment: { TRUSTED_PROXIES: 'loopback' } });
const { guest, clock } = server;

let recipient;
beforeEach(() => {
  recipient = `${randomUUID()}@example.com`;
  clock.advanceTime({ hours: 1 });
});

async function requestCode(typedRecipient = recipient) {
  await guest.call(requestCodeEndpoint, { body: { recipient: typedRecipient } });
  const response = await guest.fetch(`/dev/codes?recipient=${encodeURIComponent(typedRecipient)}`);
  return (await response.json()).verificationCode;
}

function verifyCode(verificationCode, typedRecipient = recipient) {
  return guest.call(verifyCodeEndpoint, { body: { recipient: typedRecipient, verificationCode } });
}

async function signIn(typedRecipient = recipient) {
  clock.advanceTime({ seconds: 30 });
  return verifyCode(await requestCode(typedRecipient), typedRecipient);
}

async function postCodeRequest(typedRecipient, headers = {}) {
  const response = await guest.fetch(requestCodeEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ recipient: typedRecipient }),
  });
  return { statusCode: response.status, body: await response.text() };
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('verification codes', () => {
  it('creates an account that is not onboarded on the first sign-in', async () => {
    const { profile } = await signIn();

    expect(profile).toMatchObject({
      recipient,
      isOnboarded: false,
      displayName: '',
      isMember: false,
    });
  });

  it.each([
    [' Mia@Example.com ', 'mia@example.com'],
    ['ｌｅｏ＠example.com', 'leo@example.com'],
    ['138 0013 8000', '+86 138-0013-8000'],
    ['0044 7400 123456', '+44 (0)7400 123456'],
  ])('treats %j and %j as one account', async (firstSpelling, secondSpelling) => {
    const first = await signIn(firstSpelling);
    const second = await signIn(secondSpelling);

    expect(second.profile.id).toBe(first.profile.id);
  });

  it.each(['mia', 'mia@', '12345', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the recipient %j',
    async (typedRecipient) => {
      await expect(requestCode(typedRecipient)).rejects.toMatchObject({
        errorCode: 'recipientInvalid',
      });
    },
  );

  it('answers a code request alike with and without an account', async () => {
    const learner = await server.createLearner();

    expect(await postCodeRequest(recipient)).toEqual(await postCodeRequest(learner.recipient));
  });

  it('refuses a wrong code', async () => {
    const code = await requestCode();

    await expect(verifyCode(createWrongCode(code))).rejects.toMatchObject({
      errorCode: 'codeIncorrect',
    });
  });

  it('accepts a code only once', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: 'codeExpired' });
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();

    clock.advanceTime({ minutes: 10 });

    await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: 'codeExpired' });
  });

  it('checks only 5 of many concurrent attempts', async () => {
    const wrongCode = createWrongCode(await requestCode());

    const attempts = await Promise.allSettled(
      Array.from({ length: 12 }, () => verifyCode(wrongCode)),
    );

    expect(attempts.filter(({ reason }) => reason.errorCode === 'codeIncorrect')).toHaveLength(5);
  });

  it('refuses a resend within 30 seconds', async () => {
    await requestCode();

    clock.advanceTime({ seconds: 29 });

    await expect(requestCode()).rejects.toMatchObject({
      statusCode: 429,
      errorCode: 'codeRequestedTooSoon',
    });
  });

  it('sends at most 10 codes a day to one recipient', async () => {
    for (let count = 0; count < 10; count++) {
      await requestCode();
      clock.advanceTime({ seconds: 30 });
    }

    await expect(requestCode()).rejects.toMatchObject({ errorCode: 'codeLimitReached' });
  });

  it('stores a code only as a hash', async () => {
    const code = await requestCode();

    const rows = await server.context.database.select().from(verificationCodes);

    expect(rows.map((row) => row.codeHash)).not.toContain(code);
  });
});

describe('a client address at its limit, behind a trusted proxy', () => {
  const CLIENT_ADDRESS = '203.0.113.7';

  beforeEach(async () => {
    await Promise.all(
      range(CLIENT_ADDRESS_LIMIT.maxCount).map(() =>
        consumeRateLimit(server.context, CLIENT_ADDRESS_LIMIT, CLIENT_ADDRESS),
      ),
    );
  });

  it('gets no further code', async () => {
    const { statusCode } = await postCodeRequest(recipient, { 'x-forwarded-for': CLIENT_ADDRESS });

    expect(statusCode).toBe(429);
  });

  it('does not limit other clients of the proxy', async () => {
    const { statusCode } = await postCodeRequest(recipient, { 'x-forwarded-for': '203.0.113.8' });

    expect(statusCode).toBe(204);
  });
});

describe('sessions', () => {
  it('stores a token only as a hash', async () => {
    const { token } = await signIn();

    const rows = await server.context.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('revokes the token on sign-out', async () => {
    const learner = await server.createLearner();

    await learner.call(signOutEndpoint);

    await expect(learner.call(getProfileEndpoint)).rejects.toMatchObject({ statusCode: 401 });
  });

  it('expires after 90 unused days', async () => {
    const learner = await server.createLearner();

    clock.advanceTime({ days: 90 });

    await expect(learner.call(getProfileEndpoint)).rejects.toMatchObject({ statusCode: 401 });
  });

  it('stays valid while it is used', async () => {
    const learner = await server.createLearner();
    clock.advanceTime({ days: 60 });
    await learner.call(getProfileEndpoint);

    clock.advanceTime({ days: 60 });

    expect((await learner.call(getProfileEndpoint)).id).toBe(learner.id);
  });
});

describe('onboarding', () => {
  it('is complete once the profile has a name', async () => {
    const learner = createTestApiClient(server.url, (await signIn()).token);

    await learner.call(updateProfileEndpoint, {
      body: { displayName: ' Noor ', learnLang: 'en-GB' },
    });

    expect(await learner.call(getProfileEndpoint)).toMatchObject({
      isOnboarded: true,
      displayName: 'Noor',
      learnLang: 'en-GB',
    });
  });

  it('refuses a blank name', async () => {
    const learner = await server.createLearner();

    const update = learner.call(updateProfileEndpoint, { body: { displayName: '  ' } });

    await expect(update).rejects.toMatchObject({ errorCode: 'invalidRequest' });
  });
});
