import type { Profile } from '@cuebird/domain/accounts/profile';

import { openAccount } from '@/services/account';
import { createNativeServices } from '@/services/appServices';

const API_URL = 'https://api.cuebird.example';

export const TEST_PROFILE: Profile = {
  id: '7b1e2a52-6a56-4a0c-9a55-3f1d0c6f8a11',
  recipient: 'mia@example.com',
  displayName: 'Mia',
  avatarId: 'mia',
  learnLang: 'en-GB',
  identity: 'university',
  goal: 'travel',
  isOnboarded: true,
  cefrLevel: 'B1',
  isMember: false,
  memberUntil: null,
  role: 'learner',
  createdAt: '2027-01-01T00:00:00.000Z',
};

export interface ApiRequest {
  /** For example `POST /takes`. */
  route: string;
  body: unknown;
}

export function createRefusal(status: number, errorCode: string) {
  return { refusalStatus: status, errorCode, message: errorCode };
}

/**
 * Returns the production services with an HTTP transport that calls respond. Its result is the
 * response body: undefined gives 204, createRefusal an error, and a throw a lost connection.
 */
export function createTestServices(respond: (request: ApiRequest) => unknown) {
  const requests: ApiRequest[] = [];

  async function fetchResponse(url, { method, body }) {
    const request = {
      route: `${method} ${url.slice(API_URL.length).split('?')[0]}`,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    requests.push(request);
    const result = await respond(request);
    return {
      status: result === undefined ? 204 : (result.refusalStatus ?? 200),
      text: async () => JSON.stringify(result) ?? '',
    };
  }

  return { requests, services: { ...createNativeServices(API_URL), fetch: fetchResponse } };
}

/** Opens an account outside React. Close it at the end of the test. */
export async function openTestAccount(
  respond: (request: ApiRequest) => unknown,
  profile = TEST_PROFILE,
) {
  const { services, requests } = createTestServices(respond);
  const onExpired = jest.fn();
  return {
    requests,
    onExpired,
    account: await openAccount(services, profile, { token: 'test-token', onExpired }),
  };
}
