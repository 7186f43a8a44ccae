import { deleteAccountEndpoint, signOutEndpoint } from '@cuebird/domain/accounts/endpoints';
import type { Profile } from '@cuebird/domain/accounts/profile';
import { create } from 'zustand';

import { useProfileStore } from '@/storage/deviceStores';
import { deleteStoredValues, reportStorageError } from '@/storage/storedValues';

import { openAccount, type Account } from './account';
import type { AppServices } from './appServices';

type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; account: Account };

export const useSessionStore = create<Session>(() => ({ status: 'loading' }));

function isSignedIn(account: Account): boolean {
  const session = useSessionStore.getState();
  return session.status === 'signedIn' && session.account === account;
}

/** The account's local data stays, so unsent changes are delivered after its next sign-in. */
async function endSession(account: Account, hasExpired: boolean): Promise<void> {
  if (!isSignedIn(account)) return;
  useSessionStore.setState({ status: 'signedOut', hasExpired }, true);
  useProfileStore.setState({ profile: null });
  account.close();
  await account.services.tokenStore.deleteToken().catch(reportStorageError);
}

async function startSession(services: AppServices, token: string, profile: Profile): Promise<void> {
  const account: Account = await openAccount(services, profile, {
    token,
    onExpired: () => void endSession(account, true),
  });
  useProfileStore.setState({ profile });
  useSessionStore.setState({ status: 'signedIn', account }, true);
}

export async function restoreSession(services: AppServices): Promise<void> {
  const token = await services.tokenStore.readToken().catch(reportStorageError);
  // The iOS keychain outlives an uninstall; the profile does not.
  const { profile } = useProfileStore.getState();
  if (token && profile) await startSession(services, token, profile);
  else useSessionStore.setState({ status: 'signedOut', hasExpired: false }, true);
}

/** Closes the account without signing out, as when the app's root unmounts. */
export function suspendSession(): void {
  const session = useSessionStore.getState();
  if (session.status === 'signedIn') session.account.close();
  useSessionStore.setState({ status: 'loading' }, true);
}

export async function signIn(
  services: AppServices,
  token: string,
  profile: Profile,
): Promise<void> {
  await services.tokenStore.writeToken(token);
  await startSession(services, token, profile);
}

export async function signOut(account: Account): Promise<void> {
  await endSession(account, false);
  // Offline, the deleted token stays valid on the server until it expires.
  await account.api
    .call(signOutEndpoint)
    .catch((error) => console.warn('Token revocation failed', error));
}

export async function deleteAccount(account: Account): Promise<void> {
  await account.api.call(deleteAccountEndpoint);
  await endSession(account, false);
  await Promise.all([
    deleteStoredValues(account.directory),
    account.services.fileStore.deleteRecursively(account.directory),
  ]);
}
